import { estimateArrival, getStaleTime, getTripProgress, type Mission } from '@/domain';
import { useDocuments } from '@/src/hooks/data/documentHooks';
import { useRecordOwnerId } from '@/src/hooks/useMissionDetail';
import { useNow } from '@/src/hooks/useNow';
import { queryLiveTracks } from '@/src/store/queries/missionQueries';
import { getTripHeadline } from './detail/getTripHeadline';

/** Returns the headline for a list's row. Only a mission in transit subscribes to its position. */
export function useTripHeadline(mission: Mission) {
  const now = useNow();
  const isInTransit = mission.status === 'in_transit';
  const query = queryLiveTracks(mission, useRecordOwnerId(mission));
  const tracks = useDocuments(isInTransit ? query : null).data ?? [];
  const estimate = estimateArrival(mission, tracks, now);
  const isStale = getStaleTime(mission, tracks, now) !== null;
  return {
    ...getTripHeadline(mission, { estimate, isStale }, now),
    completedFraction: getTripProgress(mission, tracks)?.completedFraction,
    now,
  };
}
