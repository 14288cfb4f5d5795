import type { Fleet } from '@/domain';
import type { Option } from '@/src/components/ui';
import { useDocuments } from '@/src/hooks/data/documentHooks';
import { useActiveRole } from '@/src/hooks/useSession';
import { queryFleets, type FleetOwner } from '@/src/store/queries/fleetQueries';

/** A client and its dispatchers share one `logisticsOrgId`, so the active membership supplies it. */
export function useFleetOwner(organizationId: string): FleetOwner {
  return { organizationId, logisticsOrgId: useActiveRole().membership.logisticsOrgId };
}

export function useFleets(organizationId: string) {
  return useDocuments(queryFleets(useFleetOwner(organizationId)));
}

export function toFleetOptions(fleets: readonly Fleet[]): Option<string>[] {
  return fleets.map(({ id, name }) => ({ value: id, label: name }));
}

/** Returns `null` for a fleet that has been deleted, so that it stops filtering a list. */
export function getExistingFleetId(fleets: readonly Fleet[] | undefined, fleetId: string | null) {
  return fleets?.find(({ id }) => id === fleetId)?.id ?? null;
}
