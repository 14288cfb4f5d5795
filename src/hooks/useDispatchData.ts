import { useMemo } from 'react';
import type { CollectionName, Mission, MissionStatus } from '../../domain';
import { sortByName } from '../formatting/sortByName';
import type { DocumentQuery } from '../services/Database';
import { queryOpenMissions } from '../store/queries/dispatchQueries';
import { queryActiveDrivers } from '../store/queries/organizationQueries';
import { useDocuments } from './data/useDocuments';
import { useActiveRole } from './useSession';

export function useOpenMissions() {
  return useDocuments(queryOpenMissions(useActiveRole().membership.logisticsOrgId));
}

export function useActiveDrivers() {
  const { data, ...result } = useDocuments(
    queryActiveDrivers(useActiveRole().membership.logisticsOrgId),
  );
  const drivers = useMemo(() => data && sortByName(data, (driver) => driver.fullName), [data]);
  return { ...result, data: drivers };
}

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
