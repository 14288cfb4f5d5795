import { useState } from 'react';
import { View } from 'react-native';
import { getErrorMessage, getRouteName } from '@/domain';
import { Button, Icon, ListCard, Text } from '@/src/components/ui';
import { formatShortDateTime } from '@/src/formatting/dates';
import { useIsOffline } from '@/src/hooks/useStore';
import type { QueueItem } from '@/src/sync/queue/selectQueueItems';
import { QueueItemImage } from './QueueItemImage';

const PAGE_SIZE = 12;

const STATE_APPEARANCES = {
  waiting: { icon: 'time-outline', color: 'warning', label: 'Waiting' },
  sending: { icon: 'arrow-up-circle-outline', color: 'accent', label: 'Sending' },
  retrying: { icon: 'refresh', color: 'warning', label: 'Retrying' },
  blocked: { icon: 'pause-circle-outline', color: 'textMuted', label: 'On hold' },
  held: { icon: 'pause-circle-outline', color: 'textMuted', label: 'On hold' },
  refused: { icon: 'alert-circle', color: 'danger', label: 'Refused' },
} as const;

function describeDelay({ state, errorCode }: QueueItem): string | null {
  if (state === 'blocked') return 'Waits until you retry or discard the refused item.';
  if (state === 'held') return 'Sent if dispatch accepts your work on this mission.';
  return errorCode && getErrorMessage(errorCode);
}

function UploadRow({ item }: { item: QueueItem }) {
  // The status card already says that the phone is offline, so the rows do not repeat it.
  const isAwaitingConnection = useIsOffline() && item.state === 'retrying';
  const { icon, color, label } = STATE_APPEARANCES[isAwaitingConnection ? 'waiting' : item.state];
  const subject = item.context ?? (item.mission && getRouteName(item.mission));
  const delay = isAwaitingConnection ? null : describeDelay(item);
  return (
    <View accessible className="min-h-14 flex-row items-center gap-3 py-2">
      <QueueItemImage item={item} />
      <View className="flex-1">
        <Text variant="labelStrong">{item.title}</Text>
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {[subject, formatShortDateTime(item.queuedAt)].filter(Boolean).join(' · ')}
        </Text>
        {delay !== null && (
          <Text variant="caption" color={color}>
            {delay}
          </Text>
        )}
      </View>
      <View className="items-center">
        <Icon name={icon} color={color} />
        <Text variant="caption" color={color}>
          {label}
        </Text>
      </View>
    </View>
  );
}

export function WaitingItemList({ items }: { items: readonly QueueItem[] }) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const nextPageCount = Math.min(items.length - visibleCount, PAGE_SIZE);
  return (
    <ListCard>
      {items.slice(0, visibleCount).map((item) => (
        <UploadRow key={item.id} item={item} />
      ))}
      {nextPageCount > 0 && (
        <Button
          label={`Show ${nextPageCount} more`}
          variant="link"
          size="small"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </ListCard>
  );
}
