import { getRouteName } from '@/domain';
import { DriverMissionBoundary } from '@/src/components/driver/DriverMissionBoundary';
import { AddExpenseButton, OwnExpenseList } from '@/src/components/driver/expense/OwnExpenseList';
import {
  ActionBar,
  EmptyState,
  IconText,
  NavHeader,
  SaveFailureNotice,
  Screen,
} from '@/src/components/ui';
import type { ScreenProps } from '@/src/navigation/Stack';

export function ExpensesScreen({ route }: ScreenProps<'Expenses'>) {
  const { missionId } = route.params;
  return (
    <DriverMissionBoundary missionId={missionId} title="Expenses">
      {({ mission, records, expenses }) => (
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
            mission={mission}
            records={records}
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
            text={
              mission.endedAt === null
                ? 'You can edit expenses until the mission is completed.'
                : 'You can edit an expense until dispatch has reviewed it.'
            }
          />
        </Screen>
      )}
    </DriverMissionBoundary>
  );
}
