import { selectQueueCounts } from '@/src/sync/queue/selectQueueCounts';
import { useAppSelector } from '../useStore';

export function useQueueCounts() {
  return useAppSelector(selectQueueCounts);
}
