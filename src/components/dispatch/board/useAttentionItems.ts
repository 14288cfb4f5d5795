import {
  ATTENTION_REASONS,
  getAttentionReasons,
  getBlockingPhotos,
  getStaleTimes,
  type AttentionReason,
  type Mission,
  type Photo,
} from '@/domain';
import {
  useDocuments,
  useMergedDocuments,
  useMergedSelector,
} from '@/src/hooks/data/documentHooks';
import type { QueryResult } from '@/src/hooks/data/QueryResult';
import { useActiveRole } from '@/src/hooks/useSession';
import { queryFlaggedMissions, queryPendingPhotos } from '@/src/store/queries/dispatchQueries';
import { queryLiveTracks, querySignatures } from '@/src/store/queries/missionQueries';
import { useOpenMissions, useQueriesByStatus } from '../dispatchHooks';

export interface AttentionItem {
  id: string;
  mission: Mission;
  /** The mission's most urgent one. */
  reason: AttentionReason;
  staleTime: number | undefined;
  pendingPhotos: Photo[];
}

const queryMissionSignatures = ({ id }: Mission) => querySignatures(id);
const queryMissionUploads = ({ id }: Mission) => queryPendingPhotos(id);

/** Lists each mission that needs attention once, whatever its day, the most urgent first. */
export function useAttentionItems(now: number): QueryResult<AttentionItem[]> {
  const { logisticsOrgId } = useActiveRole().membership;
  const openMissions = useOpenMissions().data;
  const flaggedResult = useDocuments(queryFlaggedMissions(logisticsOrgId));
  const signatures = useMergedDocuments(
    useQueriesByStatus(openMissions, 'delivered', queryMissionSignatures),
  );
  const pendingPhotos = useMergedDocuments(
    useQueriesByStatus(openMissions, 'delivered', queryMissionUploads),
  );
  const staleTimes = useMergedSelector(
    useQueriesByStatus(openMissions, 'in_transit', queryLiveTracks),
    (tracks) => getStaleTimes(openMissions ?? [], tracks, now),
  );

  const missions = [...(flaggedResult.data ?? []), ...(openMissions ?? [])];
  const missionsById = new Map(missions.map((mission) => [mission.id, mission]));
  const items = [...missionsById.values()].flatMap((mission) => {
    const { id } = mission;
    const [reason] = getAttentionReasons(mission, { now, staleTimes, signatures, pendingPhotos });
    if (!reason) return [];
    const photos = pendingPhotos.filter(({ missionId }) => missionId === id);
    return {
      id,
      mission,
      reason,
      staleTime: staleTimes[id],
      pendingPhotos: getBlockingPhotos(mission, photos),
    };
  });
  const getUrgency = ({ reason }: AttentionItem) => ATTENTION_REASONS.indexOf(reason);
  return {
    ...flaggedResult,
    data: items.sort((first, second) => getUrgency(first) - getUrgency(second)),
  };
}
