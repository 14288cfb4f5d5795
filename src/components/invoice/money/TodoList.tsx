import { useIsFocused, useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';
import {
  formatCount,
  formatMoney,
  sumByCurrency,
  type ClientInvoice,
  type ItemSummary,
} from '@/domain';
import { Icon, ListCard, Text, type IconName } from '@/src/components/ui';
import { useDocuments } from '@/src/hooks/data/documentHooks';
import { useCallableQuery } from '@/src/hooks/data/useCallableQuery';
import { useActiveRole } from '@/src/hooks/useSession';
import { queryOverdueInvoices } from '@/src/store/queries/invoiceQueries';
import { getTintStyle, type ColorName } from '@/src/theme/colors';
import { useToday } from '../invoiceHooks';

export function sumDueAmounts(invoices: readonly ClientInvoice[]): ItemSummary['totals'] {
  return sumByCurrency(
    invoices.map(({ dueCents, currency }) => ({ amountCents: dueCents, currency })),
  );
}

interface TodoRowProps {
  title: string;
  icon: IconName;
  color: ColorName;
  totals?: ItemSummary['totals'];
  onPress: () => void;
}

function TodoRow({ title, icon, color, totals = [], onPress }: TodoRowProps) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-[52px] flex-row items-center gap-3 py-1.5 active:opacity-70"
    >
      <View
        className="h-8 w-8 items-center justify-center rounded-[10px]"
        style={getTintStyle(color)}
      >
        <Icon name={icon} size={18} color={color} />
      </View>
      <Text variant="labelStrong" className="flex-1">
        {title}
      </Text>
      <View className="items-end">
        {totals.map(({ amountCents, currency }) => (
          <Text key={currency} variant="labelStrong" color={color === 'danger' ? 'danger' : 'text'}>
            {formatMoney(amountCents, currency)}
          </Text>
        ))}
      </View>
      <Icon name="chevron-forward" size={18} />
    </Pressable>
  );
}

/** What is left to do, over all months. The server sums it again each time the tab is focused. */
export function TodoList() {
  const navigation = useNavigation();
  const { logisticsOrgId } = useActiveRole().membership;
  const isFocused = useIsFocused();
  const summary = useCallableQuery('summarizeOpenAmounts', { logisticsOrgId }, isFocused);
  const overdueInvoices = useDocuments(queryOverdueInvoices(logisticsOrgId, useToday())).data ?? [];
  const { expensesToReview, transfersToInvoice } = summary.data ?? {};

  const rows: TodoRowProps[] = [];
  if (expensesToReview?.count) {
    rows.push({
      title: `${formatCount(expensesToReview.count, 'expense')} to review`,
      icon: 'receipt',
      color: 'warning',
      totals: expensesToReview.totals,
      onPress: () => navigation.navigate('ReviewExpenses'),
    });
  }
  if (transfersToInvoice?.totals.length) {
    const { count, totals } = transfersToInvoice;
    rows.push({
      title: `${count > 0 ? formatCount(count, 'transfer') : 'Waiting and expenses'} to invoice`,
      icon: 'document-text',
      color: 'accent',
      totals,
      onPress: () => navigation.navigate('GenerateInvoices', { kind: 'client' }),
    });
  }
  if (overdueInvoices.length > 0) {
    rows.push({
      title: `${formatCount(overdueInvoices.length, 'invoice')} overdue`,
      icon: 'alert-circle',
      color: 'danger',
      totals: sumDueAmounts(overdueInvoices),
      onPress: () => navigation.navigate('CompanyInvoices', { kind: 'client', status: 'overdue' }),
    });
  }
  if (summary.error) {
    const title = 'Couldn’t check what’s left to do. Try again';
    rows.push({ title, icon: 'refresh', color: 'textMuted', onPress: summary.retry });
  }

  if (rows.length === 0) return null;
  return (
    <ListCard>
      {rows.map((row) => (
        <TodoRow key={row.icon} {...row} />
      ))}
    </ListCard>
  );
}
