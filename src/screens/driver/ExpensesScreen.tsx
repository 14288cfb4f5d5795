import { getRouteName } from '../../../domain';
import { DriverMissionBoundary } from '../../components/driver/DriverMissionBoundary';
import { SaveFailureNotice } from '../../components/driver/SaveFailureNotice';
import { AddExpenseButton } from '../../components/expense/AddExpenseButton';
import { OwnExpenseList } from '../../components/expense/OwnExpenseList';
import { ActionBar, EmptyState, IconText, NavHeader, Screen } from '../../components/ui';
import type { ScreenProps } from '../../navigation/Stack';

export function ExpensesScreen({ route }: ScreenProps<'Expenses'>) {
  const { missionId } = route.params;
  return (
    <DriverMissionBoundary missionId={missionId} title="Expenses">
      {({ mission, expenses }) => (
        <Screen
          header={<NavHeader title="Expenses" subtitle={getRouteName(mission)} />}
          footer={
            <ActionBar>
              <AddExpenseButton missionId={missionId} />
            </ActionBar>
          }
        >
          <SaveFailureNotice />
          <OwnExpenseList
            expenses={expenses}
            emptyState={
              <EmptyState
                icon="receipt-outline"
                title="No expenses yet"
                message="Add fuel, tolls, parking or your trip back, each with its receipt."
              />
            }
          />
          <IconText
            icon="lock-open-outline"
            text="You can edit expenses until the mission is completed."
          />
        </Screen>
      )}
    </DriverMissionBoundary>
  );
}
