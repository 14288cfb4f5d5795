import { MAX_SAVED_PLACE_COUNT } from '@/domain';
import type { ListQuery } from '@/src/services/Database';

/** Unordered: sort the result with `sortByName`. */
export function querySavedPlaces(
  organizationId: string,
  logisticsOrgId: string,
): ListQuery<'savedPlaces'> {
  return {
    collection: 'savedPlaces',
    filters: [
      ['organizationId', '==', organizationId],
      ['logisticsOrgId', '==', logisticsOrgId],
    ],
    limit: MAX_SAVED_PLACE_COUNT,
  };
}
