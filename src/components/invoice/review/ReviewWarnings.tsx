import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';
import {
  formatMoney,
  hasReceiptArrived,
  isDateOutsideMission,
  type DuplicateExpense,
  type Expense,
  type Photo,
} from '@/domain';
import { usePhotoViewer } from '@/src/components/inspection/photos/usePhotoViewer';
import { describeDecision } from '@/src/components/mission/ExpenseList';
import { Icon, Text, type IconName } from '@/src/components/ui';
import { formatDate, formatDay, fromCalendarDate } from '@/src/formatting/dates';
import { useDocument } from '@/src/hooks/data/documentHooks';
import { useCallableQuery } from '@/src/hooks/data/useCallableQuery';
import { useNow } from '@/src/hooks/useNow';
import { queryReceiptPhoto } from '@/src/store/queries/invoiceQueries';
import { getTintStyle, type ColorName } from '@/src/theme/colors';
import { findBillingInvoice, type ReviewSubject } from './useExpenseDecision';

interface WarningProps {
  icon: IconName;
  color?: ColorName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

function Warning({ icon, color = 'warning', title, message, action }: WarningProps) {
  return (
    <View
      className="flex-row items-center gap-3 rounded-tile border px-3 py-2.5"
      style={getTintStyle(color)}
    >
      <Icon name={icon} color={color} />
      <View accessible className="flex-1">
        <Text variant="labelStrong" color={color}>
          {title}
        </Text>
        {message ? (
          <Text variant="caption" color="textSecondary">
            {message}
          </Text>
        ) : null}
      </View>
      {action && (
        <Pressable
          role="button"
          onPress={action.onPress}
          className="min-h-12 min-w-12 justify-center active:opacity-70"
        >
          <Text variant="labelStrong" color="accent">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

interface DuplicateWarningProps {
  expense: Expense;
  receipt: Photo | undefined;
  duplicate: DuplicateExpense;
}

function DuplicateWarning({ expense, receipt, duplicate }: DuplicateWarningProps) {
  const openPhotos = usePhotoViewer();
  const otherReceipt = useDocument(queryReceiptPhoto(duplicate.receiptPhotoId)).data;
  const transferText =
    duplicate.missionId === expense.missionId ? 'this transfer' : duplicate.missionReference;
  const dayText = formatDay(fromCalendarDate(duplicate.spentAt));
  const amountText = formatMoney(expense.amountCents, expense.currency);
  const onPress = () => openPhotos([otherReceipt, receipt].filter((photo) => photo !== undefined));

  return (
    <Warning
      icon="copy"
      title="Possible duplicate"
      message={
        duplicate.cause === 'receipt'
          ? `The same receipt photo was used on ${dayText} for ${transferText}.`
          : `This driver also claimed ${amountText} on ${dayText} for ${transferText}.`
      }
      action={otherReceipt && { label: 'Compare', onPress }}
    />
  );
}

export function ReviewWarnings({ subject, receipt }: { subject: ReviewSubject; receipt?: Photo }) {
  const { expense, mission, review } = subject;
  const navigation = useNavigation();
  const now = useNow();
  const invoice = findBillingInvoice(subject);
  const result = useCallableQuery('findDuplicateExpenses', { expenseId: expense.id });
  const [duplicate] = result.data?.duplicates ?? [];
  const decision = review && describeDecision(expense, review);

  return (
    <>
      {decision && <Warning icon="clipboard" color={decision.color} title={decision.text} />}
      {duplicate && <DuplicateWarning expense={expense} receipt={receipt} duplicate={duplicate} />}
      {result.error && !result.data && (
        <Warning
          icon="copy"
          title="Couldn’t check for duplicates"
          action={{ label: 'Retry', onPress: result.retry }}
        />
      )}
      {isDateOutsideMission(expense.spentAt, mission, now) && (
        <Warning
          icon="calendar"
          title="Dated outside the transfer"
          message={`The receipt is from ${formatDate(fromCalendarDate(expense.spentAt))}, and the pickup was on ${formatDate(mission.earliestPickup)}.`}
        />
      )}
      {invoice && (
        <Warning
          icon="lock-closed"
          color="accent"
          title={`On the ${invoice.kind}’s invoice`}
          message="To change the amount, remove or credit it there first."
          action={{ label: 'Open', onPress: () => navigation.navigate('InvoiceDetail', invoice) }}
        />
      )}
      {!hasReceiptArrived(receipt) && expense.invoiceId === null && (
        <Warning
          icon="receipt"
          title="The receipt hasn’t arrived"
          message="This expense is invoiced only if you approve it."
        />
      )}
    </>
  );
}
