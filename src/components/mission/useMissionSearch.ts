import { useMemo } from 'react';
import type { Mission } from '@/domain';
import { useMergedDocuments } from '@/src/hooks/data/documentHooks';
import { usePagedDocuments, type PagedResult } from '@/src/hooks/data/usePagedDocuments';
import { useActiveRole } from '@/src/hooks/useSession';
import {
  ACTIVE_MISSIONS,
  ALL_MISSIONS,
  isMissionMatch,
  queryMissions,
  type MissionFilter,
} from '@/src/store/queries/missionListQueries';

function findMatches(missions: Mission[], filter: MissionFilter): Mission[] {
  const missionsById = new Map(missions.map((mission) => [mission.id, mission]));
  return [...missionsById.values()]
    .filter((mission) => isMissionMatch(mission, filter))
    .sort((first, second) => second.updatedAt - first.updatedAt);
}

/**
 * Lists the active organization's missions that match `filter`. Until the server answers, and so
 * offline, it applies `filter` to the active and the latest missions, which are kept on the phone.
 */
export function useMissionSearch(filter: MissionFilter): PagedResult<Mission> {
  const { membership } = useActiveRole();
  const result = usePagedDocuments(queryMissions(membership, filter));
  const cachedQueries = useMemo(
    () => [queryMissions(membership, ACTIVE_MISSIONS), queryMissions(membership, ALL_MISSIONS)],
    [membership],
  );
  const cachedMissions = useMergedDocuments(cachedQueries);
  if (result.data || result.error) return result;

  const cachedMatches = findMatches(cachedMissions, filter);
  return cachedMatches.length > 0 ? { ...result, data: cachedMatches } : result;
}
