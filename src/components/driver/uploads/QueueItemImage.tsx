import { View } from 'react-native';
import { Thumbnail, toLocalPhoto } from '@/src/components/inspection/photos/Thumbnail';
import { Icon } from '@/src/components/ui';
import type { QueueItem } from '@/src/sync/queue/selectQueueItems';

export function QueueItemImage({ item: { mission, photoId, amount } }: { item: QueueItem }) {
  if (mission && photoId) return <Thumbnail photo={toLocalPhoto(mission.id, photoId)} />;
  return (
    <View className="h-10 w-14 items-center justify-center rounded-thumbnail bg-raised">
      <Icon name={amount ? 'receipt-outline' : 'document-text-outline'} color="textSecondary" />
    </View>
  );
}
