import { useMemo } from 'react';
import type { SavedPlace } from '../../domain';
import { sortByName } from '../formatting/sortByName';
import { querySavedPlaces } from '../store/queries/placeQueries';
import type { QueryResult } from './data/QueryResult';
import { useDocuments } from './data/useDocuments';
import { useActiveRole } from './useSession';

/** Lists a client organization's saved places by name. */
export function useSavedPlaces(organizationId: string): QueryResult<SavedPlace[]> {
  const { logisticsOrgId } = useActiveRole().membership;
  const result = useDocuments(querySavedPlaces(organizationId, logisticsOrgId));
  const data = useMemo(
    () => result.data && sortByName(result.data, ({ name }) => name),
    [result.data],
  );
  return { ...result, data };
}
