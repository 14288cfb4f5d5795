import { selectQueueItems } from '../../sync/queue/selectQueueItems';
import { useStableSelector } from './useStableSelector';

/** Returns every unsent item. */
export function useQueueItems() {
  return useStableSelector(selectQueueItems);
}
