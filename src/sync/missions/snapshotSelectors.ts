import { createSelector } from '@reduxjs/toolkit';
import type { CollectionName, DocumentOf } from '@/domain';
import type { RootState } from '@/src/createStore';
import type { DocumentQuery } from '@/src/services/Database';
import { api } from '@/src/store/api/api';
import { isDeepEqual } from '@/src/store/isDeepEqual';
import { queryOpenDriverMissions } from '@/src/store/queries/driverQueries';
import {
  queryExpenses,
  queryInspections,
  queryMission,
  queryMissionEvents,
  queryMissionPrice,
  queryMissionProgress,
  queryPhotos,
  querySignatures,
} from '@/src/store/queries/missionQueries';
import type { RecordCollection } from '../outbox/command';
import { selectOutbox, selectStoredMissions } from '../outbox/outboxSelectors';
import { selectViewedMissionIds } from './viewedMissionsSlice';

const RECORD_QUERIES = {
  expenses: queryExpenses,
  inspections: queryInspections,
  missionProgress: queryMissionProgress,
  photos: queryPhotos,
  signatures: querySignatures,
};
export const MISSION_QUERIES = [
  queryMission,
  queryMissionPrice,
  queryMissionEvents,
  ...Object.values(RECORD_QUERIES),
];
const NO_DOCUMENTS: never[] = [];

const selectOpenMissionsQuery = createSelector(
  [(state: RootState) => selectOutbox(state).userId, (state: RootState) => state.session.selection],
  (userId, selection) =>
    userId && selection?.appRole === 'driver'
      ? queryOpenDriverMissions(selection.organizationId, userId)
      : null,
);

/** Keeps its identity while a mission changes, so that the queries below are not rebuilt. */
const selectWatchedMissionIds = createSelector(
  [selectStoredMissions, selectViewedMissionIds],
  (storedMissions, viewedMissionIds) => [...Object.keys(storedMissions), ...viewedMissionIds],
  { memoizeOptions: { resultEqualityCheck: isDeepEqual } },
);

/** Every subscription that the driver's missions need, by serialized query. */
export const selectWatchedQueries = createSelector(
  [selectOpenMissionsQuery, selectWatchedMissionIds],
  (openMissionsQuery, missionIds) => {
    const queries: DocumentQuery[] = missionIds.flatMap((missionId) =>
      MISSION_QUERIES.map((createQuery) => createQuery(missionId)),
    );
    if (openMissionsQuery) queries.push(openMissionsQuery);
    return new Map(queries.map((query) => [JSON.stringify(query), query]));
  },
);

const selectResultSelectors = createSelector([selectWatchedQueries], (queries) =>
  Array.from(queries, ([key, query]) => ({
    key,
    selectResult: api.endpoints.watchDocuments.select(query),
  })),
);

export const selectWatchResults = createSelector(
  [selectResultSelectors, (state: RootState) => state.api],
  (selectors, apiState) =>
    new Map(selectors.map(({ key, selectResult }) => [key, selectResult({ api: apiState }).data])),
);

export function selectWatchResult(state: RootState, query: DocumentQuery | null) {
  return selectWatchResults(state).get(JSON.stringify(query));
}

/** Empty until `query` has a result, so that nothing waits for the network. */
export function selectServerDocuments<Name extends CollectionName>(
  state: RootState,
  query: DocumentQuery<Name> | null,
): DocumentOf<Name>[] {
  return (selectWatchResult(state, query)?.documents ?? NO_DOCUMENTS) as DocumentOf<Name>[];
}

export function selectServerRecord(
  state: RootState,
  collection: RecordCollection,
  { id, missionId }: { id: string; missionId: string },
) {
  const query = RECORD_QUERIES[collection](missionId);
  return selectServerDocuments<RecordCollection>(state, query).find((record) => record.id === id);
}

export function selectOpenMissionsResult(state: RootState) {
  return selectWatchResult(state, selectOpenMissionsQuery(state));
}

export function selectOpenMissions(state: RootState) {
  return selectServerDocuments(state, selectOpenMissionsQuery(state));
}
