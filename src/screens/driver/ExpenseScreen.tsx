import { DriverMissionBoundary } from '@/src/components/driver/DriverMissionBoundary';
import { ExpenseForm } from '@/src/components/driver/expense/ExpenseForm';
import type { ScreenProps } from '@/src/navigation/Stack';

export function ExpenseScreen({ route }: ScreenProps<'Expense'>) {
  const { missionId, expenseId } = route.params;
  return (
    <DriverMissionBoundary missionId={missionId} title="Expense">
      {({ mission, records, expenses }) => (
        <ExpenseForm
          mission={mission}
          photos={records.photos}
          expense={expenses.find(({ id }) => id === expenseId)}
        />
      )}
    </DriverMissionBoundary>
  );
}
