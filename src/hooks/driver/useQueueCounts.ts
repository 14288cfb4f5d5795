import { selectQueueCounts } from '@/src/sync/queue/selectQueueCounts';
import { useStableSelector } from './useStableSelector';

export function useQueueCounts() {
  return useStableSelector(selectQueueCounts);
}
