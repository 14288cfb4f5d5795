import { View } from 'react-native';
import {
  EXPENSE_CATEGORY_LABELS,
  formatMoney,
  sumByCurrency,
  type Expense,
  type ExpenseCategory,
} from '@/domain';
import { Icon, IconTile, ListCard, ListRow, Text, type IconName } from '@/src/components/ui';
import { formatDay, fromCalendarDate } from '@/src/formatting/dates';

export const EXPENSE_ICONS: Record<ExpenseCategory, IconName> = {
  fuel: 'water-outline',
  toll: 'ticket-outline',
  parking: 'car-outline',
  transport_back: 'train-outline',
  other: 'ellipsis-horizontal',
};

interface ExpenseListProps {
  /** Must not be empty: the caller shows its own empty state. */
  expenses: readonly Expense[];
  onPressExpense?: (expense: Expense) => void;
}

/** The expenses by date, then one total for each currency. */
export function ExpenseList({ expenses, onPressExpense }: ExpenseListProps) {
  const totals = sumByCurrency(expenses);
  const sortedExpenses = [...expenses].sort((first, second) =>
    first.spentAt.localeCompare(second.spentAt),
  );

  return (
    <ListCard>
      {sortedExpenses.map((expense) => (
        <ListRow
          key={expense.id}
          title={EXPENSE_CATEGORY_LABELS[expense.category]}
          subtitle={formatDay(fromCalendarDate(expense.spentAt))}
          leading={<IconTile icon={EXPENSE_ICONS[expense.category]} />}
          onPress={onPressExpense && (() => onPressExpense(expense))}
          trailing={
            <View className="flex-row items-center gap-1">
              <Text variant="bodyStrong">{formatMoney(expense.amountCents, expense.currency)}</Text>
              {onPressExpense && <Icon name="chevron-forward" />}
            </View>
          }
        />
      ))}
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
