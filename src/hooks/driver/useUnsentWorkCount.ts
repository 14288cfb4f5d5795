import { useQueueCounts } from './useQueueCounts';

/** The number of photos, records and status changes that exist only on this phone. */
export function useUnsentWorkCount(): number {
  return useQueueCounts().itemCount;
}
