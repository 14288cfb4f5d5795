import { RefusedItemCard } from '@/src/components/driver/uploads/RefusedItemCard';
import { UnreadableItemsNotice } from '@/src/components/driver/uploads/UnreadableItemsNotice';
import { UploadStatusCard } from '@/src/components/driver/uploads/UploadStatusCard';
import { WaitingItemList } from '@/src/components/driver/uploads/WaitingItemList';
import {
  ActionBar,
  Button,
  EmptyState,
  NavHeader,
  SaveFailureNotice,
  Screen,
  Section,
} from '@/src/components/ui';
import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';
import { retryRequested } from '@/src/sync/actions';
import { selectQueueItems } from '@/src/sync/queue/selectQueueItems';

export function UploadsScreen() {
  const dispatch = useAppDispatch();
  const items = useAppSelector(selectQueueItems);
  const refusedItems = items.filter((item) => item.state === 'refused');
  const waitingItems = items.filter((item) => item.state !== 'refused');

  return (
    <Screen
      header={<NavHeader title="Uploads" />}
      footer={
        waitingItems.length > 0 && (
          <ActionBar>
            <Button
              label="Try again now"
              icon="refresh"
              onPress={() => dispatch(retryRequested())}
            />
          </ActionBar>
        )
      }
    >
      <SaveFailureNotice />
      <UnreadableItemsNotice />
      {items.length > 0 ? (
        <UploadStatusCard />
      ) : (
        <EmptyState
          icon="cloud-done-outline"
          title="Everything is sent"
          message="All your photos and records have arrived."
        />
      )}
      {refusedItems.length > 0 && (
        <Section title="Refused" count={refusedItems.length}>
          {refusedItems.map((item) => (
            <RefusedItemCard key={item.id} item={item} />
          ))}
        </Section>
      )}
      {waitingItems.length > 0 && (
        <Section title="Waiting" count={waitingItems.length}>
          <WaitingItemList items={waitingItems} />
        </Section>
      )}
    </Screen>
  );
}
