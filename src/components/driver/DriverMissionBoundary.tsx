import { useEffect, type ReactNode } from 'react';
import { QueryScreen } from '@/src/components/ui';
import type { QueryResult } from '@/src/hooks/data/QueryResult';
import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';
import { retryFailedQueries } from '@/src/store/api/retryFailedQueries';
import { queryMission } from '@/src/store/queries/missionQueries';
import {
  selectDriverMission,
  type DriverMission,
} from '@/src/sync/missions/driverMissionSelectors';
import { selectWatchResult } from '@/src/sync/missions/snapshotSelectors';
import { missionViewClosed, missionViewOpened } from '@/src/sync/missions/viewedMissionsSlice';

/** One of the driver's missions, open or ended, with this phone's unsent work applied. */
function useDriverMission(missionId: string): QueryResult<DriverMission> {
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(missionViewOpened(missionId));
    return () => void dispatch(missionViewClosed(missionId));
  }, [dispatch, missionId]);

  const data = useAppSelector((state) => selectDriverMission(state, missionId));
  const error = useAppSelector((state) => selectWatchResult(state, queryMission(missionId))?.error);
  return { data, error: data ? undefined : error, retry: () => dispatch(retryFailedQueries()) };
}

interface DriverMissionBoundaryProps {
  missionId: string;
  /** The header's title until the mission has loaded. */
  title: string;
  children: (driverMission: DriverMission) => ReactNode;
}

export function DriverMissionBoundary({ missionId, title, children }: DriverMissionBoundaryProps) {
  const result = useDriverMission(missionId);
  return (
    <QueryScreen title={title} subject="this mission" result={result}>
      {children}
    </QueryScreen>
  );
}
