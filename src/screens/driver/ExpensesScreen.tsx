import { View } from 'react-native';
import { getRouteName } from '../../../domain';
import { DriverMissionBoundary } from '../../components/driver/DriverMissionBoundary';
import { SaveFailureNotice } from '../../components/driver/SaveFailureNotice';
import { AddExpenseButton } from '../../components/expense/AddExpenseButton';
import { OwnExpenseList } from '../../components/expense/OwnExpenseList';
import { ActionBar, EmptyState, Icon, NavHeader, Screen, Text } from '../../components/ui';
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
          <View className="flex-row gap-2 px-1">
            <Icon name="lock-open-outline" size={18} />
            <Text variant="label" color="textMuted" className="flex-1">
              You can edit expenses until the mission is completed.
            </Text>
          </View>
        </Screen>
      )}
    </DriverMissionBoundary>
  );
}
