import { getStaleTimes } from '../../../../domain';
import type { QueryResult } from '../../../hooks/data/QueryResult';
import { useDocuments } from '../../../hooks/data/useDocuments';
import { useMergedDocuments, useMergedSelector } from '../../../hooks/data/useMergedDocuments';
import { useOpenMissions } from '../../../hooks/dispatch/useOpenMissions';
import { useQueriesByStatus } from '../../../hooks/dispatch/useQueriesByStatus';
import { useActiveRole } from '../../../hooks/useSession';
import { queryFlaggedMissions } from '../../../store/queries/dispatchQueries';
import { queryMissionProgress, querySignatures } from '../../../store/queries/missionQueries';
import { getBoardItems, type BoardItem } from './getBoardItems';

export function useBoardItems(now: number): QueryResult<BoardItem[]> {
  const { logisticsOrgId } = useActiveRole().membership;
  const { data: openMissions, ...result } = useOpenMissions();
  const flaggedMissions = useDocuments(queryFlaggedMissions(logisticsOrgId)).data ?? [];
  const signatures = useMergedDocuments(
    useQueriesByStatus(openMissions, 'delivered', querySignatures),
  );
  // Selecting only the stale times keeps position updates from rendering the board.
  const staleTimes = useMergedSelector(
    useQueriesByStatus(openMissions, 'in_transit', queryMissionProgress),
    (tracks) => getStaleTimes(openMissions ?? [], tracks, now),
  );
  if (!openMissions) return { ...result, data: undefined };

  const otherMissions = flaggedMissions.filter(
    ({ id }) => !openMissions.some((mission) => mission.id === id),
  );
  return {
    ...result,
    data: getBoardItems([...openMissions, ...otherMissions], { now, signatures, staleTimes }),
  };
}
