import { selectOutbox } from '../../sync/outbox/outboxSelectors';
import { selectQueueItems } from '../../sync/queue/selectQueueItems';
import { useAppSelector } from '../useStore';
import { useStableSelector } from './useStableSelector';

/** Every unsent item, and the number of stored entries that this version cannot read. */
export function useSyncQueue() {
  return {
    items: useStableSelector(selectQueueItems),
    unreadableCount: useAppSelector((state) => selectOutbox(state).unreadableCount),
  };
}
