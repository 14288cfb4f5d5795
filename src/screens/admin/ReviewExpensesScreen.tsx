import { useState } from 'react';
import { formatCount } from '@/domain';
import { ExpenseReviewer } from '@/src/components/invoice/review/ExpenseReviewer';
import {
  Button,
  EmptyState,
  NavHeader,
  QueryBoundary,
  Screen,
  useOverlays,
} from '@/src/components/ui';
import { useDocuments } from '@/src/hooks/data/documentHooks';
import { useCloseScreen } from '@/src/hooks/useCloseScreen';
import { useActiveRole } from '@/src/hooks/useSession';
import type { ScreenProps } from '@/src/navigation/Stack';
import { queryPendingReviews } from '@/src/store/queries/pricingQueries';

const TITLE = 'Review expense';

function SingleReview({ expenseId }: { expenseId: string }) {
  const closeScreen = useCloseScreen();
  const { showSuccess } = useOverlays();
  return (
    <ExpenseReviewer
      expenseId={expenseId}
      header={<NavHeader title={TITLE} backAction="close" />}
      onDecided={() => {
        closeScreen();
        showSuccess('Decision saved');
      }}
    />
  );
}

/** The current expense stays until the user moves on, even if a colleague decides it meanwhile. */
function useReviewQueue() {
  const { logisticsOrgId } = useActiveRole().membership;
  const [currentId, setCurrentId] = useState<string>();
  const [visitedIds, setVisitedIds] = useState<string[]>([]);
  const [skippedCount, setSkippedCount] = useState(0);
  const query = queryPendingReviews(logisticsOrgId);
  // Skipped reviews stay in the result, so the limit grows by whole pages to reach past them.
  const limit = query.limit * (Math.floor(skippedCount / query.limit) + 1);
  const result = useDocuments({ ...query, limit });

  const nextIds = (result.data ?? [])
    .map(({ id }) => id)
    .filter((id) => id !== currentId && !visitedIds.includes(id));
  if (!currentId && nextIds[0]) setCurrentId(nextIds[0]);

  function showNext() {
    if (currentId) setVisitedIds([...visitedIds, currentId]);
    setCurrentId(undefined);
  }
  function skipCurrent() {
    setSkippedCount(skippedCount + 1);
    showNext();
  }

  const position = visitedIds.length + 1;
  const positionText = `${position} of ${position + nextIds.length}${result.isTruncated ? '+' : ''}`;
  return { result, currentId, positionText, skippedCount, showNext, skipCurrent };
}

function ReviewQueue() {
  const closeScreen = useCloseScreen();
  const { result, currentId, positionText, skippedCount, showNext, skipCurrent } = useReviewQueue();

  if (currentId) {
    const skipButton = <Button label="Skip" variant="link" size="small" onPress={skipCurrent} />;
    return (
      <ExpenseReviewer
        key={currentId}
        expenseId={currentId}
        header={
          <NavHeader
            title={TITLE}
            subtitle={positionText}
            backAction="close"
            trailing={skipButton}
          />
        }
        onDecided={showNext}
      />
    );
  }
  return (
    <Screen header={<NavHeader title="Review expenses" backAction="close" />}>
      <QueryBoundary result={result} subject="the expenses">
        {() => (
          <EmptyState
            icon="checkmark-done"
            title={
              skippedCount > 0
                ? `You skipped ${formatCount(skippedCount, 'expense')}`
                : 'Nothing left to review'
            }
            message="An expense with a receipt is invoiced as claimed until someone reviews it."
          >
            <Button label="Done" variant="secondary" size="small" onPress={() => closeScreen()} />
          </EmptyState>
        )}
      </QueryBoundary>
    </Screen>
  );
}

export function ReviewExpensesScreen({ route }: ScreenProps<'ReviewExpenses'>) {
  const expenseId = route.params?.expenseId;
  return expenseId ? <SingleReview expenseId={expenseId} /> : <ReviewQueue />;
}
