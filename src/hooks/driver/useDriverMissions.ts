import { retryFailedQueries } from '../../store/api/retryFailedQueries';
import {
  selectDriverMissions,
  type DriverMissionSummary,
} from '../../sync/missions/driverMissionSelectors';
import { selectOpenMissionsResult } from '../../sync/missions/snapshotSelectors';
import type { QueryResult } from '../data/QueryResult';
import { useAppDispatch, useAppSelector } from '../useStore';
import { useStableSelector } from './useStableSelector';

/** The driver's open missions, and the interrupted ones not yet dismissed, by pickup time. */
export function useDriverMissions(): QueryResult<DriverMissionSummary[]> {
  const dispatch = useAppDispatch();
  const missions = useStableSelector(selectDriverMissions);
  // Selecting the whole result would re-render a covered screen on each snapshot.
  const isLoaded = useAppSelector((state) => Boolean(selectOpenMissionsResult(state)?.documents));
  const error = useAppSelector((state) => selectOpenMissionsResult(state)?.error);
  return {
    data: missions.length > 0 || isLoaded ? missions : undefined,
    error,
    retry: () => dispatch(retryFailedQueries()),
  };
}
