import { createSelector } from '@reduxjs/toolkit';
import isDeepEqual from 'fast-deep-equal';
import type { Membership, Mission } from '@/domain';
import type { RootState } from '@/src/createStore';
import type { DocumentQuery } from '@/src/services/Database';
import { api } from '@/src/store/api/api';
import { queryOpenDriverMissions } from '@/src/store/queries/driverQueries';
import { queryMission } from '@/src/store/queries/missionQueries';
import { queryUserMemberships } from '@/src/store/queries/sessionQueries';
import { selectOutbox, selectStoredMissions } from '../outbox/outboxSelectors';
import { getInterruption, type StoredMission } from '../outbox/storedMission';
import { selectViewedMissionIds } from './viewedMissionsSlice';

/** Bounds the listeners on single missions. A mission whose end is known yields to the others. */
const MAX_UNLISTED_MISSION_COUNT = 10;
const NO_MISSIONS: Mission[] = [];

const createResultSelector = createSelector([(queryJson: string) => queryJson], (queryJson) =>
  api.endpoints.watchDocuments.select(JSON.parse(queryJson) as DocumentQuery),
);

export function selectWatchResult(state: RootState, query: DocumentQuery | null) {
  return query ? createResultSelector(JSON.stringify(query))(state).data : undefined;
}

function selectDriverOrganizationId({ session: { selection } }: RootState) {
  return selection?.appRole === 'driver' ? selection.organizationId : undefined;
}

function selectUserId(state: RootState) {
  return selectOutbox(state).userId;
}

const selectOpenMissionsQuery = createSelector(
  [selectDriverOrganizationId, selectUserId],
  (organizationId, userId) =>
    organizationId && userId ? queryOpenDriverMissions(organizationId, userId) : null,
);

export function selectOpenMissionsResult(state: RootState) {
  return selectWatchResult(state, selectOpenMissionsQuery(state));
}

/** Includes the open missions on which another driver has replaced this one. */
export function selectOpenMissions(state: RootState): Mission[] {
  return (selectOpenMissionsResult(state)?.documents as Mission[] | undefined) ?? NO_MISSIONS;
}

export function selectIsOpenListTruncated(state: RootState): boolean {
  return selectOpenMissions(state).length === selectOpenMissionsQuery(state)?.limit;
}

export function selectMemberships(state: RootState): Membership[] | undefined {
  const userId = selectUserId(state);
  const result = selectWatchResult(state, userId ? queryUserMemberships(userId) : null);
  return result?.documents as Membership[] | undefined;
}

function selectIsListLoading(state: RootState): boolean {
  const result = selectOpenMissionsResult(state);
  return selectOpenMissionsQuery(state) !== null && !result?.documents && !result?.error;
}

/** The stored or viewed missions that the list of open ones does not report. */
export const selectUnlistedMissionIds = createSelector(
  [
    selectStoredMissions,
    selectViewedMissionIds,
    selectOpenMissions,
    selectIsListLoading,
    selectDriverOrganizationId,
    selectUserId,
  ],
  (storedMissions, viewedIds, openMissions, isListLoading, organizationId, userId) => {
    if (!userId) return [];
    const getRank = (storedMission: StoredMission): number => {
      if (storedMission.mission.logisticsOrgId !== organizationId) return 2;
      return getInterruption(storedMission, userId) ? 1 : 0;
    };
    const storedIds = Object.values(isListLoading ? {} : storedMissions)
      .sort((first, second) => getRank(first) - getRank(second))
      .map(({ mission }) => mission.id);
    const listedIds = new Set(openMissions.map((mission) => mission.id));
    return [...new Set([...viewedIds, ...storedIds])]
      .filter((id) => !listedIds.has(id))
      .slice(0, MAX_UNLISTED_MISSION_COUNT);
  },
  { memoizeOptions: { resultEqualityCheck: isDeepEqual } },
);

/** The queries that report the driver's missions and memberships, without any records. */
export const selectMissionQueries = createSelector(
  [selectOpenMissionsQuery, selectUnlistedMissionIds, selectUserId],
  (openMissionsQuery, unlistedIds, userId): DocumentQuery[] => {
    const queries = [
      ...(openMissionsQuery ? [openMissionsQuery] : []),
      ...unlistedIds.map(queryMission),
    ];
    return userId && queries.length > 0 ? [...queries, queryUserMemberships(userId)] : [];
  },
);
