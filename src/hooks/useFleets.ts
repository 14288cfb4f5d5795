import { queryFleets, type FleetOwner } from '../store/queries/fleetQueries';
import { useDocuments } from './data/useDocuments';
import { useActiveRole } from './useSession';

/** A client and its dispatchers share one `logisticsOrgId`, so the active membership supplies it. */
export function useFleetOwner(organizationId: string): FleetOwner {
  return { organizationId, logisticsOrgId: useActiveRole().membership.logisticsOrgId };
}

export function useFleets(organizationId: string) {
  return useDocuments(queryFleets(useFleetOwner(organizationId)));
}
