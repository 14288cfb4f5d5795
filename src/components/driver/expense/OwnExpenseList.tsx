import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Expense } from '@/domain';
import { ExpenseList } from '@/src/components/mission/ExpenseList';
import { Button, useOverlays, type ButtonProps } from '@/src/components/ui';
import { toRefusalError } from '@/src/hooks/driver/toRefusalError';
import { useHasDraft } from '@/src/hooks/driver/useDraft';
import { useSession } from '@/src/hooks/useSession';
import { getExpenseDraftKey } from '@/src/sync/outbox/draft';

interface OwnExpenseListProps {
  /** May include a former driver's expenses, which are left out. */
  expenses: readonly Expense[];
  emptyState: ReactNode;
}

/** The signed-in driver's expenses. A row opens the form that edits it. */
export function OwnExpenseList({ expenses, emptyState }: OwnExpenseListProps) {
  const navigation = useNavigation();
  const { user } = useSession();
  const { showError } = useOverlays();
  const ownExpenses = expenses.filter((expense) => expense.ownerId === user.id);

  function editExpense({ id: expenseId, missionId, invoiceId }: Expense) {
    if (invoiceId) showError(toRefusalError('record_invoiced'));
    else navigation.navigate('Expense', { missionId, expenseId });
  }

  if (ownExpenses.length === 0) return emptyState;
  return <ExpenseList expenses={ownExpenses} onPressExpense={editExpense} />;
}

interface AddExpenseButtonProps extends Pick<ButtonProps, 'variant' | 'size'> {
  missionId: string;
}

export function AddExpenseButton({ missionId, ...buttonProps }: AddExpenseButtonProps) {
  const navigation = useNavigation();
  const hasDraft = useHasDraft(getExpenseDraftKey(missionId));
  return (
    <Button
      label={hasDraft ? 'Finish expense draft' : 'Add expense'}
      icon={hasDraft ? 'create-outline' : 'add'}
      onPress={() => navigation.navigate('Expense', { missionId })}
      {...buttonProps}
    />
  );
}
