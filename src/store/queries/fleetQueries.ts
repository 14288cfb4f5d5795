import { MAX_FLEET_COUNT, toSearchKey, type Fleet, type VehicleState } from '@/domain';
import type { IdQuery, ListQuery, QueryFilter } from '@/src/services/Database';

/** A client organization, with the logistics organization that the read rules also check. */
export type FleetOwner = Pick<Fleet, 'organizationId' | 'logisticsOrgId'>;

interface VehicleFilter {
  searchText: string;
  fleetId: string | null;
  state?: VehicleState | null;
}

const VEHICLE_PAGE_SIZE = 30;

function filterByOwner({ organizationId, logisticsOrgId }: FleetOwner) {
  return [
    ['organizationId', '==', organizationId],
    ['logisticsOrgId', '==', logisticsOrgId],
  ] as const;
}

export function queryFleets(owner: FleetOwner): ListQuery<'fleets'> {
  return {
    collection: 'fleets',
    filters: filterByOwner(owner),
    orderBy: ['name', 'asc'],
    limit: MAX_FLEET_COUNT,
  };
}

export function queryVehicle(vehicleId: string): IdQuery<'vehicles'> {
  return { collection: 'vehicles', id: vehicleId };
}

/** Lists the vehicles in service whose plate starts with `searchText`. */
export function queryVehicles(
  owner: FleetOwner,
  { searchText, fleetId, state }: VehicleFilter,
): ListQuery<'vehicles'> {
  const filters: QueryFilter<'vehicles'>[] = [...filterByOwner(owner), ['archivedAt', '==', null]];
  const prefix = toSearchKey(searchText);
  if (fleetId) filters.push(['fleetId', '==', fleetId]);
  if (state) filters.push(['state', '==', state]);
  if (prefix)
    filters.push(['plateSearchKey', '>=', prefix], ['plateSearchKey', '<', `${prefix}\uf8ff`]);
  return {
    collection: 'vehicles',
    filters,
    orderBy: ['plateSearchKey', 'asc'],
    limit: VEHICLE_PAGE_SIZE,
  };
}

export function queryVehicleCount(
  owner: FleetOwner,
  filter: Omit<VehicleFilter, 'searchText'>,
): ListQuery<'vehicles'> {
  const { filters } = queryVehicles(owner, { ...filter, searchText: '' });
  return { collection: 'vehicles', filters, limit: 10_000 };
}

export function queryArchivedVehicles(owner: FleetOwner): ListQuery<'vehicles'> {
  return {
    collection: 'vehicles',
    filters: [...filterByOwner(owner), ['archivedAt', '>', 0]],
    orderBy: ['archivedAt', 'desc'],
    limit: VEHICLE_PAGE_SIZE,
  };
}

export function queryVehicleMissions(owner: FleetOwner, vehicleId: string): ListQuery<'missions'> {
  return {
    collection: 'missions',
    filters: [
      ['clientOrgId', '==', owner.organizationId],
      ['logisticsOrgId', '==', owner.logisticsOrgId],
      ['vehicleId', '==', vehicleId],
    ],
    orderBy: ['earliestPickup', 'desc'],
    limit: 20,
  };
}

/** Unordered. A vehicle has few open missions, however long its history is. */
export function queryOpenVehicleMissions(
  owner: FleetOwner,
  vehicleId: string,
): ListQuery<'missions'> {
  const { filters } = queryVehicleMissions(owner, vehicleId);
  return { collection: 'missions', filters: [...filters, ['endedAt', '==', null]], limit: 200 };
}
