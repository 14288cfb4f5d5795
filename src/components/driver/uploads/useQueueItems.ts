import { useAppSelector } from '@/src/hooks/useStore';
import { selectQueueItems } from '@/src/sync/queue/selectQueueItems';

/** Returns every unsent item. */
export function useQueueItems() {
  return useAppSelector(selectQueueItems);
}
