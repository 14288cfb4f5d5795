import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Expense } from '../../../domain';
import { useSession } from '../../hooks/useSession';
import { toRefusalError } from '../driver/toRefusalError';
import { useOverlays } from '../ui';
import { ExpenseList } from './ExpenseList';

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
