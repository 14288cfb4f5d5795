import { useMemo } from 'react';
import type { CollectionName, Mission, MissionStatus } from '@/domain';
import { sortByName } from '@/src/formatting/names';
import { useDocuments } from '@/src/hooks/data/documentHooks';
import { useActiveRole } from '@/src/hooks/useSession';
import type { DocumentQuery } from '@/src/services/Database';
import { queryOpenMissions } from '@/src/store/queries/dispatchQueries';
import { queryActiveDrivers } from '@/src/store/queries/organizationQueries';

/** Returns one memoized query for each of `missions` that has `status`. */
export function useQueriesByStatus<Name extends CollectionName>(
  missions: readonly Mission[] | undefined,
  status: MissionStatus,
  createQuery: (missionId: string) => DocumentQuery<Name>,
): DocumentQuery<Name>[] {
  return useMemo(
    () =>
      (missions ?? [])
        .filter((mission) => mission.status === status)
        .map(({ id }) => createQuery(id)),
    [missions, status, createQuery],
  );
}

export function useOpenMissions() {
  const { logisticsOrgId } = useActiveRole().membership;
  return useDocuments(queryOpenMissions(logisticsOrgId));
}

export function useActiveDrivers() {
  const { logisticsOrgId } = useActiveRole().membership;
  const { data, ...result } = useDocuments(queryActiveDrivers(logisticsOrgId));
  const drivers = useMemo(() => data && sortByName(data, (driver) => driver.fullName), [data]);
  return { ...result, data: drivers };
}
