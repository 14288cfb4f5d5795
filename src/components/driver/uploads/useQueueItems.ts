import { useStableSelector } from '@/src/hooks/driver/useStableSelector';
import { selectQueueItems } from '@/src/sync/queue/selectQueueItems';

/** Returns every unsent item. */
export function useQueueItems() {
  return useStableSelector(selectQueueItems);
}
