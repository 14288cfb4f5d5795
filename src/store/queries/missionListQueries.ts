import {
  getQueryKeys,
  hasStatus,
  isSearchMatch,
  missionStatusSchema,
  OPEN_STATUSES,
  type Membership,
  type Mission,
  type MissionStatus,
} from '@/domain';
import type { ListQuery, QueryFilter } from '@/src/services/Database';

type MissionOwner = Pick<Membership, 'organizationId' | 'organizationKind'>;

export type StatusFilter = 'all' | 'active' | MissionStatus;

/** `endAt` is exclusive. */
export interface TimeRange {
  startAt: number;
  endAt: number;
}

export interface PartyFilter {
  clientOrgId: string | null;
  driverId: string | null;
}

/** A mission must match every field. Clients filter by fleet, and dispatchers by party. */
export interface MissionFilter extends PartyFilter {
  searchText: string;
  status: StatusFilter;
  fleetId: string | null;
  pickupRange: TimeRange | null;
}

export const ALL_PARTIES: PartyFilter = { clientOrgId: null, driverId: null };
export const ALL_MISSIONS: MissionFilter = {
  ...ALL_PARTIES,
  searchText: '',
  status: 'all',
  fleetId: null,
  pickupRange: null,
};
export const ACTIVE_MISSIONS: MissionFilter = { ...ALL_MISSIONS, status: 'active' };

const PAGE_SIZE = 25;
/** For a filter that the phone must finish applying, which may discard most of a page. */
const WIDE_PAGE_SIZE = 200;

/** Firestore bills one read for each 1,000 counted documents. */
const MISSION_COUNT_LIMIT = 1000;

export function hasSearchText({ searchText }: MissionFilter): boolean {
  return getQueryKeys(searchText).length > 0;
}

function getStatuses(status: StatusFilter): readonly MissionStatus[] {
  if (status === 'all') return missionStatusSchema.options;
  return status === 'active' ? OPEN_STATUSES : [status];
}

function filterByOwner(owner: MissionOwner): QueryFilter<'missions'> {
  const field = owner.organizationKind === 'client' ? 'clientOrgId' : 'logisticsOrgId';
  return [field, '==', owner.organizationId];
}

/** The most selective first. A query uses only one, since each combination would need an index. */
function listSelectiveFilters(filter: MissionFilter): QueryFilter<'missions'>[] {
  const idFilters = (['driverId', 'clientOrgId', 'fleetId'] as const)
    .filter((field) => filter[field] !== null)
    .map((field) => [field, '==', filter[field]] as const);
  const keys = getQueryKeys(filter.searchText);
  return keys.length > 0 ? [['searchKeys', 'array-contains-any', keys], ...idFilters] : idFilters;
}

/** True if `queryMissions` also returns missions that fail `isMissionMatch`. */
export function isFilteredOnPhone(filter: MissionFilter): boolean {
  return listSelectiveFilters(filter).length > 1 || getQueryKeys(filter.searchText).length > 1;
}

/**
 * Open missions are listed by their pickup, the soonest first. A list with ended missions starts
 * with the latest change, or with the latest pickup if it has a `pickupRange`.
 */
export function getMissionOrder(filter: MissionFilter) {
  const isOpenOnly = getStatuses(filter.status).every((status) =>
    hasStatus({ status }, OPEN_STATUSES),
  );
  if (isOpenOnly) return ['earliestPickup', 'asc'] as const;
  return [filter.pickupRange ? 'earliestPickup' : 'updatedAt', 'desc'] as const;
}

export function queryMissions(owner: MissionOwner, filter: MissionFilter): ListQuery<'missions'> {
  const { status, pickupRange } = filter;
  const rangeFilters: QueryFilter<'missions'>[] = pickupRange
    ? [
        ['earliestPickup', '>=', pickupRange.startAt],
        ['earliestPickup', '<', pickupRange.endAt],
      ]
    : [];
  return {
    collection: 'missions',
    filters: [
      filterByOwner(owner),
      // Present even when every status matches, so that all statuses share one index.
      ['status', 'in', getStatuses(status)],
      ...listSelectiveFilters(filter).slice(0, 1),
      ...rangeFilters,
    ],
    orderBy: getMissionOrder(filter),
    limit: isFilteredOnPhone(filter) ? WIDE_PAGE_SIZE : PAGE_SIZE,
  };
}

export function isPartyMatch(mission: Mission, { clientOrgId, driverId }: PartyFilter): boolean {
  return (
    (clientOrgId === null || mission.clientOrgId === clientOrgId) &&
    (driverId === null || mission.driverId === driverId)
  );
}

export function isMissionMatch(mission: Mission, filter: MissionFilter): boolean {
  const { fleetId, pickupRange } = filter;
  const { earliestPickup } = mission;
  return (
    hasStatus(mission, getStatuses(filter.status)) &&
    isPartyMatch(mission, filter) &&
    (fleetId === null || mission.fleetId === fleetId) &&
    (!pickupRange ||
      (earliestPickup >= pickupRange.startAt && earliestPickup < pickupRange.endAt)) &&
    (!hasSearchText(filter) || isSearchMatch(mission, filter.searchText))
  );
}

export function queryMissionCount(
  owner: MissionOwner,
  status: MissionStatus,
): ListQuery<'missions'> {
  return {
    collection: 'missions',
    filters: [filterByOwner(owner), ['status', '==', status]],
    limit: MISSION_COUNT_LIMIT,
  };
}
