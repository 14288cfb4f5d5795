import { formatCount } from '../../../domain';
import { useAppSelector } from '../../hooks/useStore';
import { selectOutbox } from '../../sync/outbox/outboxSelectors';
import { Notice } from '../ui';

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
