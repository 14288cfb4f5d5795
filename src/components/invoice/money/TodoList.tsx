import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';
import {
  formatCount,
  formatMoney,
  sumByCurrency,
  type ClientInvoice,
  type InvoiceKind,
  type ItemSummary,
} from '@/domain';
import { Icon, ListCard, Text, type IconName } from '@/src/components/ui';
import { useDocumentCount, useDocuments } from '@/src/hooks/data/documentHooks';
import { combineResults } from '@/src/hooks/data/QueryResult';
import { useCallableQuery } from '@/src/hooks/data/useCallableQuery';
import { useActiveRole } from '@/src/hooks/useSession';
import { queryInvoiceCount, queryOverdueInvoices } from '@/src/store/queries/invoiceQueries';
import { getTintStyle, type ColorName } from '@/src/theme/colors';
import { INVOICE_STATUS_STYLES, useToday } from '../invoiceHooks';
import { getUninvoicedPeriod } from '../periodPresets';
import { useFocusCount } from './useFocusCount';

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

/** Returns one row that counts the invoices of `kind` in `status`, or no row if there are none. */
function useInvoiceRows(
  kind: InvoiceKind,
  status: 'draft' | 'issued',
  refreshKey: number,
): TodoRowProps[] {
  const navigation = useNavigation();
  const { logisticsOrgId } = useActiveRole().membership;
  const query = queryInvoiceCount(
    logisticsOrgId,
    { kind, status, counterpartyId: null },
    useToday(),
  );
  const count = useDocumentCount(query, refreshKey);
  if (!count) return [];
  const title =
    status === 'draft'
      ? `${formatCount(count, `${kind} draft`)} to issue`
      : `${formatCount(count, `${kind} invoice`)} to pay`;
  const onPress = () => navigation.navigate('CompanyInvoices', { kind, status });
  return [{ title, ...INVOICE_STATUS_STYLES[status], onPress }];
}

/** What is left to do, over all months. The server sums it again each time the tab is focused. */
export function TodoList() {
  const navigation = useNavigation();
  const { logisticsOrgId } = useActiveRole().membership;
  const focusCount = useFocusCount();
  const summary = useCallableQuery('summarizeOpenAmounts', { logisticsOrgId }, focusCount);
  const invoiceRows = [
    ...useInvoiceRows('client', 'draft', focusCount),
    ...useInvoiceRows('driver', 'draft', focusCount),
    ...useInvoiceRows('driver', 'issued', focusCount),
  ];
  const overdue = useDocuments(queryOverdueInvoices(logisticsOrgId, useToday()));
  const overdueInvoices = overdue.data ?? [];
  const { expensesToReview, transfersToInvoice, oldestBillableAt } = summary.data ?? {};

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
    const period = oldestBillableAt ? getUninvoicedPeriod(oldestBillableAt) : undefined;
    rows.push({
      title: `${count > 0 ? formatCount(count, 'transfer') : 'Waiting and expenses'} to invoice`,
      icon: 'document-text',
      color: 'accent',
      totals,
      onPress: () => navigation.navigate('GenerateInvoices', { kind: 'client', period }),
    });
  }
  rows.push(...invoiceRows);
  if (overdueInvoices.length > 0) {
    rows.push({
      title: `${formatCount(overdueInvoices.length, 'invoice')} overdue`,
      icon: 'alert-circle',
      color: 'danger',
      totals: sumDueAmounts(overdueInvoices),
      onPress: () => navigation.navigate('CompanyInvoices', { kind: 'client', status: 'overdue' }),
    });
  }
  const { error, retry } = combineResults({ summary, overdue });
  if (error) {
    const title = 'Couldn’t check what’s left to do. Try again';
    rows.push({ title, icon: 'refresh', color: 'textMuted', onPress: retry });
  }

  if (rows.length === 0) return null;
  return (
    <ListCard>
      {rows.map((row) => (
        <TodoRow key={row.title} {...row} />
      ))}
    </ListCard>
  );
}
