import { View } from 'react-native';
import {
  EXPENSE_CATEGORY_LABELS,
  findById,
  formatMoney,
  hasReceiptArrived,
  isDecided,
  sumByCurrency,
  type Expense,
  type ExpenseCategory,
  type ExpenseReview,
  type Photo,
} from '@/domain';
import { Icon, IconTile, ListCard, ListRow, Text, type IconName } from '@/src/components/ui';
import { formatDay, fromCalendarDate } from '@/src/formatting/dates';
import { useDocuments } from '@/src/hooks/data/documentHooks';
import { useActiveRole } from '@/src/hooks/useSession';
import { queryExpenseReviews } from '@/src/store/queries/pricingQueries';
import type { ColorName } from '@/src/theme/colors';

export const EXPENSE_ICONS: Record<ExpenseCategory, IconName> = {
  fuel: 'water-outline',
  toll: 'ticket-outline',
  parking: 'car-outline',
  transport_back: 'train-outline',
  other: 'ellipsis-horizontal',
};

interface ExpenseStatus {
  text: string;
  color: ColorName;
}

/** Returns `null` for a pending review. */
export function describeDecision(expense: Expense, review: ExpenseReview): ExpenseStatus | null {
  const claimedText = formatMoney(expense.amountCents, expense.currency);
  switch (review.decision) {
    case 'pending':
      return null;
    case 'approved':
      return { text: 'Approved', color: 'success' };
    case 'adjusted':
      return { text: `Adjusted from ${claimedText}: ${review.reason}`, color: 'warning' };
    case 'rejected':
      return { text: `Rejected ${claimedText}: ${review.reason}`, color: 'danger' };
  }
}

function describeReceipt(receipt: Photo | undefined): ExpenseStatus | null {
  if (hasReceiptArrived(receipt)) return null;
  return receipt?.uploadState === 'pending'
    ? { text: 'Receipt not uploaded yet', color: 'warning' }
    : { text: 'Receipt never arrived', color: 'danger' };
}

/** Clients cannot read the decisions, so they see what the driver spent. */
function useReviews(missionId: string | undefined): ExpenseReview[] {
  const { membership, appRole } = useActiveRole();
  const driverId = appRole === 'driver' ? membership.userId : null;
  const { logisticsOrgId } = membership;
  const canRead = missionId !== undefined && appRole !== 'client';
  const query = canRead ? queryExpenseReviews({ id: missionId, logisticsOrgId }, driverId) : null;
  return useDocuments(query).data ?? [];
}

interface ExpenseListProps {
  /** One mission's. Must not be empty: the caller shows its own empty state. */
  expenses: readonly Expense[];
  /** The mission's photos, which include the receipts. */
  photos: readonly Photo[];
  /** Returns a warning that takes the place of the row's status. */
  getNote?: (expense: Expense) => string | undefined;
  onPressExpense?: (expense: Expense) => void;
}

/** The expenses by date, at the amounts that dispatch has decided, then a total for each currency. */
export function ExpenseList({ expenses, photos, getNote, onPressExpense }: ExpenseListProps) {
  const reviews = useReviews(expenses[0]?.missionId);
  const rows = [...expenses]
    .sort((first, second) => first.spentAt.localeCompare(second.spentAt))
    .map((expense) => {
      const review = findById(reviews, expense.id);
      const note = getNote?.(expense);
      const status = isDecided(review)
        ? describeDecision(expense, review)
        : describeReceipt(findById(photos, expense.receiptPhotoId));
      return {
        expense,
        status: note ? ({ text: note, color: 'warning' } as const) : status,
        amountCents: isDecided(review) ? review.approvedAmountCents : expense.amountCents,
        currency: expense.currency,
      };
    });
  // A currency whose expenses were all rejected has no total, unless every expense was rejected.
  const payableRows = rows.filter(({ amountCents }) => amountCents > 0);
  const totals = sumByCurrency(payableRows.length > 0 ? payableRows : rows);

  return (
    <ListCard>
      {rows.map(({ expense, status, amountCents, currency }) => {
        const dayText = formatDay(fromCalendarDate(expense.spentAt));
        return (
          <ListRow
            key={expense.id}
            title={EXPENSE_CATEGORY_LABELS[expense.category]}
            subtitle={status ? `${dayText} · ${status.text}` : dayText}
            subtitleColor={status?.color}
            leading={<IconTile icon={EXPENSE_ICONS[expense.category]} />}
            onPress={onPressExpense && (() => onPressExpense(expense))}
            trailing={
              <View className="flex-row items-center gap-1">
                <Text variant="bodyStrong">{formatMoney(amountCents, currency)}</Text>
                {onPressExpense && <Icon name="chevron-forward" />}
              </View>
            }
          />
        );
      })}
      <View className="gap-1 py-4">
        {totals.map(({ amountCents, currency }) => (
          <View key={currency} accessible className="flex-row items-center justify-between gap-3">
            <Text color="textMuted" className="shrink">
              {totals.length > 1 ? `Total in ${currency}` : 'Total'}
            </Text>
            <Text variant="heading">{formatMoney(amountCents, currency)}</Text>
          </View>
        ))}
      </View>
    </ListCard>
  );
}
