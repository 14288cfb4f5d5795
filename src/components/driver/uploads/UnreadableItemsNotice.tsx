import { formatCount } from '@/domain';
import { Notice } from '@/src/components/ui';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectOutbox } from '@/src/sync/outbox/outboxSelectors';

export function UnreadableItemsNotice() {
  const unreadableCount = useAppSelector((state) => selectOutbox(state).unreadableCount);
  if (unreadableCount === 0) return null;
  return (
    <Notice
      color="warning"
      icon="warning"
      title={`${formatCount(unreadableCount, 'saved item')} can’t be read`}
      message="Nothing has been deleted. Update Keyroute, and tell dispatch if this stays."
    />
  );
}
