import { selectQueueCounts } from '../../sync/queue/selectQueueCounts';
import { useStableSelector } from './useStableSelector';

export function useQueueCounts() {
  return useStableSelector(selectQueueCounts);
}
