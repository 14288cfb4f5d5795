import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import type { Mission } from '@/domain';
import { useMergedDocuments } from '@/src/hooks/data/documentHooks';
import { useCallable } from '@/src/hooks/data/useCallable';
import { usePagedDocuments, type PagedResult } from '@/src/hooks/data/usePagedDocuments';
import { useServices } from '@/src/hooks/useServices';
import { useActiveRole } from '@/src/hooks/useSession';
import { useIsOffline } from '@/src/hooks/useStore';
import {
  ACTIVE_MISSIONS,
  ALL_MISSIONS,
  getMissionOrder,
  isMissionMatch,
  queryMissions,
  type MissionFilter,
} from '@/src/store/queries/missionListQueries';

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
  const isMatch = (mission: Mission) => isMissionMatch(mission, filter);
  if (result.data || result.error) return { ...result, data: result.data?.filter(isMatch) };

  const [orderField, direction] = getMissionOrder(filter);
  const sign = direction === 'asc' ? 1 : -1;
  const missionsById = new Map(cachedMissions.map((mission) => [mission.id, mission]));
  const cachedMatches = [...missionsById.values()]
    .filter(isMatch)
    .sort((first, second) => sign * (first[orderField] - second[orderField]));
  return cachedMatches.length > 0 ? { ...result, data: cachedMatches } : result;
}

/** Runs `indexMissions` to its end once the user searches. Returns whether pages remain. */
export function useSearchMigration(isSearching: boolean): boolean {
  const { errorReporter } = useServices();
  const { organizationId } = useActiveRole().membership;
  const isOffline = useIsOffline();
  const indexMissions = useCallable('indexMissions');
  const [progress, setProgress] = useState({ pageCount: 0, isDone: false });

  const migratePage = useEffectEvent(() =>
    indexMissions({ organizationId })
      .then(({ isDone }) => setProgress({ pageCount: progress.pageCount + 1, isDone }))
      .catch((error: unknown) => errorReporter.reportError(error, 'indexMissions')),
  );
  useEffect(() => {
    if (isSearching && !isOffline && !progress.isDone) void migratePage();
  }, [isSearching, isOffline, progress]);

  return progress.pageCount > 0 && !progress.isDone;
}
