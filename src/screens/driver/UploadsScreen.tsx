import { SaveFailureNotice } from '../../components/driver/SaveFailureNotice';
import { ActionBar, Button, EmptyState, NavHeader, Screen, Section } from '../../components/ui';
import { RefusedItemCard } from '../../components/uploads/RefusedItemCard';
import { UnreadableItemsNotice } from '../../components/uploads/UnreadableItemsNotice';
import { UploadStatusCard } from '../../components/uploads/UploadStatusCard';
import { WaitingItemList } from '../../components/uploads/WaitingItemList';
import { useQueueItems } from '../../hooks/driver/useQueueItems';
import { useAppDispatch } from '../../hooks/useStore';
import { retryRequested } from '../../sync/actions';

export function UploadsScreen() {
  const dispatch = useAppDispatch();
  const items = useQueueItems();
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
