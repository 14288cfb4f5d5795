import { DriverMissionBoundary } from '../../components/driver/DriverMissionBoundary';
import { ExpenseForm } from '../../components/expense/ExpenseForm';
import type { ScreenProps } from '../../navigation/Stack';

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
