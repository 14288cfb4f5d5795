import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { findById, isDecided, type Expense } from '@/domain';
import { ExpenseList } from '@/src/components/mission/ExpenseList';
import { Button, useOverlays, type ButtonProps } from '@/src/components/ui';
import { useDocuments } from '@/src/hooks/data/documentHooks';
import { toRefusalError } from '@/src/hooks/driver/toRefusalError';
import { useHasDraft, useMissionDrafts } from '@/src/hooks/driver/useDraft';
import { useSession } from '@/src/hooks/useSession';
import { queryExpenseReviews } from '@/src/store/queries/pricingQueries';
import type { DriverMission } from '@/src/sync/missions/driverMissionSelectors';
import { getExpenseDraftKey } from '@/src/sync/outbox/draft';

interface OwnExpenseListProps extends Pick<DriverMission, 'mission' | 'records' | 'expenses'> {
  emptyState: ReactNode;
}

/** The signed-in driver's expenses, without a former driver's. A row opens the form that edits it. */
export function OwnExpenseList({ mission, records, expenses, emptyState }: OwnExpenseListProps) {
  const navigation = useNavigation();
  const { user } = useSession();
  const { showError } = useOverlays();
  const drafts = useMissionDrafts(mission.id, 'expense');
  const ownExpenses = expenses.filter((expense) => expense.ownerId === user.id);
  // Dispatch reviews the expenses only after the mission has ended.
  const reviewQuery = mission.endedAt === null ? null : queryExpenseReviews(mission, user.id);
  const reviews = useDocuments(reviewQuery).data ?? [];

  function editExpense({ id: expenseId, missionId, invoiceId }: Expense) {
    if (invoiceId) showError(toRefusalError('record_invoiced'));
    else if (isDecided(findById(reviews, expenseId))) showError(toRefusalError('record_reviewed'));
    else navigation.navigate('Expense', { missionId, expenseId });
  }

  function getDraftNote({ id }: Expense): string | undefined {
    const hasDraft = drafts.some(({ name }) => name === getExpenseDraftKey(mission.id, id).name);
    return hasDraft ? 'Your change isn’t saved yet' : undefined;
  }

  if (ownExpenses.length === 0) return emptyState;
  return (
    <ExpenseList
      expenses={ownExpenses}
      photos={records.photos}
      getNote={getDraftNote}
      onPressExpense={editExpense}
    />
  );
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
