import { useEffect } from 'react';
import { retryFailedQueries } from '../../store/api/retryFailedQueries';
import { queryMission } from '../../store/queries/missionQueries';
import {
  selectDriverMission,
  type DriverMission,
} from '../../sync/missions/driverMissionSelectors';
import { selectWatchResult } from '../../sync/missions/snapshotSelectors';
import { missionViewClosed, missionViewOpened } from '../../sync/missions/viewedMissionsSlice';
import type { QueryResult } from '../data/QueryResult';
import { useAppDispatch, useAppSelector } from '../useStore';
import { useStableSelector } from './useStableSelector';

/** One of the driver's missions, open or ended, with this phone's unsent work applied. */
export function useDriverMission(missionId: string): QueryResult<DriverMission> {
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(missionViewOpened(missionId));
    return () => void dispatch(missionViewClosed(missionId));
  }, [dispatch, missionId]);

  const data = useStableSelector((state) => selectDriverMission(state, missionId));
  const error = useAppSelector((state) => selectWatchResult(state, queryMission(missionId))?.error);
  return { data, error: data ? undefined : error, retry: () => dispatch(retryFailedQueries()) };
}
