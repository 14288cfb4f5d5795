import { shallowEqual } from 'react-redux';
import { selectQueueCounts } from '../../sync/queue/selectQueueCounts';
import { useAppSelector } from '../useStore';

export function useQueueCounts() {
  return useAppSelector(selectQueueCounts, shallowEqual);
}
