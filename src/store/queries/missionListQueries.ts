import {
  hasStatus,
  MIN_SEARCH_KEY_LENGTH,
  missionStatusSchema,
  OPEN_STATUSES,
  toMissionSearchKey,
  type Membership,
  type Mission,
  type MissionStatus,
} from '@/domain';
import type { ListQuery, QueryFilter } from '@/src/services/Database';

type MissionOwner = Pick<Membership, 'organizationId' | 'organizationKind'>;

export type StatusFilter = 'all' | 'active' | MissionStatus;

/** A search spans the whole history, so it overrides `status` and `fleetId`. */
export interface MissionFilter {
  searchText: string;
  status: StatusFilter;
  fleetId: string | null;
}

export const ALL_MISSIONS: MissionFilter = { searchText: '', status: 'all', fleetId: null };
export const ACTIVE_MISSIONS: MissionFilter = { ...ALL_MISSIONS, status: 'active' };

const PAGE_SIZE = 25;

/** Firestore bills one read for each 1,000 counted documents. */
const MISSION_COUNT_LIMIT = 1000;

/** Returns `null` while `searchText` is too short to search by. */
export function getSearchKey({ searchText }: MissionFilter): string | null {
  const searchKey = toMissionSearchKey(searchText);
  return searchKey.length >= MIN_SEARCH_KEY_LENGTH ? searchKey : null;
}

function getStatuses(status: StatusFilter): readonly MissionStatus[] {
  if (status === 'all') return missionStatusSchema.options;
  return status === 'active' ? OPEN_STATUSES : [status];
}

function filterByOwner(owner: MissionOwner): QueryFilter<'missions'> {
  const field = owner.organizationKind === 'client' ? 'clientOrgId' : 'logisticsOrgId';
  return [field, '==', owner.organizationId];
}

/** Filters by status even when every status matches, so that all of them share one index. */
function toQueryFilters(filter: MissionFilter): QueryFilter<'missions'>[] {
  const searchKey = getSearchKey(filter);
  if (searchKey) return [['searchKeys', 'array-contains', searchKey]];
  const byStatus = ['status', 'in', getStatuses(filter.status)] as const;
  return filter.fleetId ? [byStatus, ['fleetId', '==', filter.fleetId]] : [byStatus];
}

/** Lists the organization's missions that match `filter`, the most recently changed first. */
export function queryMissions(owner: MissionOwner, filter: MissionFilter): ListQuery<'missions'> {
  return {
    collection: 'missions',
    filters: [filterByOwner(owner), ...toQueryFilters(filter)],
    orderBy: ['updatedAt', 'desc'],
    limit: PAGE_SIZE,
  };
}

/** Applies `filter` on the phone, as `queryMissions` does on the server. */
export function isMissionMatch(mission: Mission, filter: MissionFilter): boolean {
  const searchKey = getSearchKey(filter);
  if (searchKey) return mission.searchKeys.includes(searchKey);
  const isInFleet = filter.fleetId === null || mission.fleetId === filter.fleetId;
  return isInFleet && hasStatus(mission, getStatuses(filter.status));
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
