import { View } from 'react-native';
import { formatMoney, getErrorMessage, getRouteName } from '@/domain';
import { Button, Card, FieldError, ListRow, useOverlays, usePhoneCall } from '@/src/components/ui';
import { useAppDispatch } from '@/src/hooks/useStore';
import { discardQueueItem, retryQueueItem } from '@/src/sync/actions';
import type { QueueItem } from '@/src/sync/queue/selectQueueItems';
import { QueueItemImage } from './QueueItemImage';

const ACTION_PROPS = { variant: 'secondary', size: 'small', className: 'grow' } as const;

function describeItem({ mission, context, amount }: QueueItem): string {
  const amountText = amount && formatMoney(amount.amountCents, amount.currency);
  return [mission && getRouteName(mission), context, amountText].filter(Boolean).join(' · ');
}

export function RefusedItemCard({ item }: { item: QueueItem }) {
  const dispatch = useAppDispatch();
  const { confirm } = useOverlays();
  const callPhone = usePhoneCall();
  const dispatchPhone = item.mission?.dispatchPhone;

  async function discardItem() {
    const isConfirmed = await confirm({
      title: `Discard “${item.title}”?`,
      message: 'It will be deleted from this phone and never sent.',
      confirmLabel: 'Discard it',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) dispatch(discardQueueItem(item));
  }

  return (
    <Card accentColor="danger">
      <View className="-my-2.5">
        <ListRow
          title={item.title}
          subtitle={describeItem(item)}
          leading={<QueueItemImage item={item} />}
        />
      </View>
      <FieldError message={getErrorMessage(item.errorCode ?? 'unexpected')} />
      <View className="flex-row flex-wrap gap-2">
        <Button {...ACTION_PROPS} label="Retry" onPress={() => dispatch(retryQueueItem(item))} />
        <Button {...ACTION_PROPS} label="Discard" onPress={discardItem} />
        {dispatchPhone ? (
          <Button
            {...ACTION_PROPS}
            label="Call dispatch"
            icon="call-outline"
            onPress={() => callPhone(dispatchPhone)}
          />
        ) : null}
      </View>
    </Card>
  );
}
