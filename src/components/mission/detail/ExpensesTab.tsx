import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import type { Expense } from '@/domain';
import { usePhotoViewer } from '@/src/components/inspection/photos/usePhotoViewer';
import { EmptyState, QueryBoundary, Text } from '@/src/components/ui';
import { useDocuments } from '@/src/hooks/data/documentHooks';
import type { MissionDetail } from '@/src/hooks/useMissionDetail';
import { useActiveRole } from '@/src/hooks/useSession';
import { queryExpenses } from '@/src/store/queries/missionQueries';
import { ExpenseList } from '../ExpenseList';

export function ExpensesTab({ mission, records }: MissionDetail) {
  const result = useDocuments(queryExpenses(mission.id));
  const navigation = useNavigation();
  const openPhotos = usePhotoViewer();
  const { appRole } = useActiveRole();
  const canReview = appRole === 'dispatcher' && mission.endedAt !== null;

  function openReview(expense: Expense) {
    navigation.navigate('ReviewExpenses', { expenseId: expense.id });
  }

  function openReceipt(expense: Expense) {
    const receipt = records.photos.find((photo) => photo.id === expense.receiptPhotoId);
    if (receipt) openPhotos([receipt]);
  }

  return (
    <QueryBoundary result={result} subject="the expenses">
      {(expenses) =>
        expenses.length === 0 ? (
          <EmptyState
            icon="receipt-outline"
            title="No expenses"
            message="Fuel, tolls and parking appear here with their receipts as the driver adds them."
          />
        ) : (
          <View className="gap-2">
            {appRole === 'client' && (
              <Text variant="label" color="textSecondary" className="px-1">
                What the driver spent, not your bill. Any rebilled part is under Price.
              </Text>
            )}
            <ExpenseList
              expenses={expenses}
              photos={records.photos}
              onPressExpense={canReview ? openReview : openReceipt}
            />
            <Text variant="caption" color="textMuted" className="px-1">
              {canReview ? 'Tap an expense to review it.' : 'Tap an expense to see its receipt.'}
            </Text>
          </View>
        )
      }
    </QueryBoundary>
  );
}
