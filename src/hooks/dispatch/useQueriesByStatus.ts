import { useMemo } from 'react';
import type { CollectionName, Mission, MissionStatus } from '../../../domain';
import type { DocumentQuery } from '../../services/Database';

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
