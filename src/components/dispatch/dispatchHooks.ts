import { useMemo } from 'react';
import {
  buildDriverDays,
  type CollectionName,
  type DriverDay,
  type Mission,
  type MissionStatus,
} from '@/domain';
import { sortByName } from '@/src/formatting/names';
import { useDocuments } from '@/src/hooks/data/documentHooks';
import { combineResults, type QueryResult } from '@/src/hooks/data/QueryResult';
import { useActiveRole } from '@/src/hooks/useSession';
import type { DocumentQuery } from '@/src/services/Database';
import {
  queryDriverProfiles,
  queryEndedMissions,
  queryOpenMissions,
} from '@/src/store/queries/dispatchQueries';
import { queryActiveDrivers } from '@/src/store/queries/organizationQueries';
import { toPlanDay } from './planDay';

/** Returns one memoized query for each of `missions` that has `status`. */
export function useQueriesByStatus<Name extends CollectionName>(
  missions: readonly Mission[] | undefined,
  status: MissionStatus,
  createQuery: (mission: Mission) => DocumentQuery<Name>,
): DocumentQuery<Name>[] {
  return useMemo(
    () =>
      (missions ?? [])
        .filter((mission) => mission.status === status)
        .map((mission) => createQuery(mission)),
    [missions, status, createQuery],
  );
}

export function useOpenMissions() {
  const { logisticsOrgId } = useActiveRole().membership;
  return useDocuments(queryOpenMissions(logisticsOrgId));
}

export function useEndedMissions(date: string) {
  const { logisticsOrgId } = useActiveRole().membership;
  return useDocuments(queryEndedMissions(logisticsOrgId, toPlanDay(date)));
}

/** Returns each driver's work on `date`, by name, as if the mission `excludedId` did not exist. */
export function useDriverDays(
  date: string,
  now: number,
  excludedId?: string,
): QueryResult<DriverDay[]> {
  const { logisticsOrgId } = useActiveRole().membership;
  const result = combineResults({
    drivers: useDocuments(queryActiveDrivers(logisticsOrgId)),
    profiles: useDocuments(queryDriverProfiles(logisticsOrgId)),
    openMissions: useOpenMissions(),
    endedMissions: useEndedMissions(date),
  });
  const { drivers, profiles, openMissions, endedMissions } = result.data ?? {};

  const data = useMemo(() => {
    if (!drivers || !profiles || !openMissions || !endedMissions) return undefined;
    const missions = [...openMissions, ...endedMissions].filter(({ id }) => id !== excludedId);
    const sortedDrivers = sortByName(drivers, ({ fullName }) => fullName);
    return buildDriverDays({ drivers: sortedDrivers, profiles, missions, now }, toPlanDay(date));
  }, [date, drivers, excludedId, endedMissions, now, openMissions, profiles]);
  return { ...result, data };
}
