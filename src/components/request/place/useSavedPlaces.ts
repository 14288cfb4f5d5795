import { useMemo } from 'react';
import type { SavedPlace } from '@/domain';
import { sortByName } from '@/src/formatting/names';
import { useDocuments } from '@/src/hooks/data/documentHooks';
import type { QueryResult } from '@/src/hooks/data/QueryResult';
import { useActiveRole } from '@/src/hooks/useSession';
import { querySavedPlaces } from '@/src/store/queries/placeQueries';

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
