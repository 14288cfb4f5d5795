import { createSelector } from '@reduxjs/toolkit';
import isDeepEqual from 'fast-deep-equal';
import {
  hasStatus,
  STARTED_STATUSES,
  type CollectionName,
  type DocumentOf,
  type Mission,
} from '@/domain';
import type { AppStartListening, AppThunk, RootState } from '@/src/createStore';
import type { Database, DocumentQuery } from '@/src/services/Database';
import type { Unsubscribe } from '@/src/services/deviceServices';
import { runWithTimeout } from '@/src/services/runWithTimeout';
import { appStopped } from '@/src/store/lifecycle';
import { queryDriverRecords, type RecordQuery } from '@/src/store/queries/driverQueries';
import { queryMissionPrice } from '@/src/store/queries/missionQueries';
import { selectIsAuthenticated } from '@/src/store/session/sessionSlice';
import {
  selectCanSend,
  selectCommands,
  selectDriverId,
  selectOutbox,
  selectStoredMissions,
  selectStoredRecords,
} from '../outbox/outboxSelectors';
import { recordsUpdated } from '../outbox/outboxSlice';
import { getMissionVersion, type StoredRecords } from '../outbox/storedRecords';
import { isBackoffReset } from '../queue/attemptsSlice';
import { getRefusalCode, type Worker } from '../queue/startWorker';
import { startSerialListener } from '../startSerialListener';
import { missionViewOpened, selectViewedMissionIds } from './viewedMissionsSlice';

// Each mission's records are stored on the phone. A few live missions have listeners, and the
// others are read once for each change of the mission.

const MAX_LIVE_MISSION_COUNT = 3;
const MAX_READ_CONCURRENCY = 3;

/** `missionProgress` has no listener, which would be billed for each of the phone's own positions. */
const LIVE_COLLECTIONS = [
  'expenses',
  'inspections',
  'missionEvents',
  'photos',
  'signatures',
] as const;

/** The missions on screen, then the last edited, then the driver's next ones. */
const selectLiveMissions = createSelector(
  [
    selectStoredMissions,
    selectViewedMissionIds,
    selectCommands,
    (state: RootState) => selectOutbox(state).userId,
  ],
  (storedMissions, viewedIds, commands, userId): Mission[] => {
    const editedIds = commands
      .filter(({ type }) => type === 'write')
      .map(({ missionId }) => missionId);
    const scheduledIds = Object.values(storedMissions)
      .map(({ mission }) => mission)
      .filter(
        (mission) =>
          mission.driverId === userId && hasStatus(mission, ['accepted', ...STARTED_STATUSES]),
      )
      .sort((first, second) => first.earliestPickup - second.earliestPickup)
      .map(({ id }) => id);
    return [...new Set([...[...viewedIds].reverse(), ...editedIds.reverse(), ...scheduledIds])]
      .flatMap((id) => (storedMissions[id]?.hasAccess ? [storedMissions[id].mission] : []))
      .slice(0, MAX_LIVE_MISSION_COUNT);
  },
);

const selectLiveQueries = createSelector(
  [selectLiveMissions, (state: RootState) => selectOutbox(state).userId],
  (missions, userId) =>
    missions.flatMap((mission) =>
      LIVE_COLLECTIONS.map((collection) => ({
        missionId: mission.id,
        query: queryDriverRecords(collection, mission, userId ?? ''),
      })),
    ),
  { memoizeOptions: { resultEqualityCheck: isDeepEqual } },
);

function storeLiveResult(
  missionId: string,
  { collection }: RecordQuery,
  documents: unknown[],
): AppThunk {
  return (dispatch, getState) => {
    if (isDeepEqual(documents, selectStoredRecords(getState(), missionId)[collection])) return;
    dispatch(recordsUpdated({ missionId, [collection]: documents }));
  };
}

export function startRecordListeners(startListening: AppStartListening): void {
  const subscriptions = new Map<string, Unsubscribe>();

  // A listener that failed has left `subscriptions`, so each run subscribes it again.
  startSerialListener(startListening, {
    selectors: [selectLiveQueries, selectIsAuthenticated],
    matcher: isBackoffReset,
    effect: ({ dispatch, extra, getState }) => {
      const liveQueries = new Map(
        selectLiveQueries(getState()).map((entry) => [JSON.stringify(entry.query), entry]),
      );
      for (const [key, unsubscribe] of subscriptions) {
        if (liveQueries.has(key)) continue;
        subscriptions.delete(key);
        unsubscribe();
      }
      for (const [key, { missionId, query }] of liveQueries) {
        if (subscriptions.has(key)) continue;
        const unsubscribe = extra.database.watchDocuments(
          query,
          (documents) => dispatch(storeLiveResult(missionId, query, documents)),
          () => subscriptions.delete(key),
        );
        subscriptions.set(key, unsubscribe);
      }
    },
  });

  startListening({
    actionCreator: appStopped,
    effect: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
  });

  // Another phone can have advanced the step, which no listener reports.
  startListening({
    actionCreator: missionViewOpened,
    effect: ({ payload: missionId }, { dispatch }) =>
      void dispatch(recordsUpdated({ missionId, isRefreshRequested: true })),
  });
}

function readDocuments<Name extends CollectionName>(
  database: Database,
  query: DocumentQuery<Name>,
) {
  let unsubscribe: Unsubscribe | undefined;
  return runWithTimeout(
    () =>
      new Promise<DocumentOf<Name>[]>((resolve, reject) => {
        unsubscribe = database.watchDocuments(query, resolve, reject);
      }),
  ).finally(() => unsubscribe?.());
}

/** An offer costs one read. The records are read only if some driver has begun the mission. */
function readRecords(mission: Mission): AppThunk<Promise<Partial<StoredRecords>>> {
  return async (_dispatch, getState, { database }) => {
    const driverId = selectDriverId(getState());
    const isLive = () => selectLiveMissions(getState()).some(({ id }) => id === mission.id);
    const isAssigned = mission.driverId === driverId;

    const missionPrices = isAssigned
      ? await readDocuments(database, queryMissionPrice(mission.id))
      : [];
    if (mission.status === 'assigned') return { missionPrices };

    const progressQuery = queryDriverRecords('missionProgress', mission, driverId);
    const missionProgress = await readDocuments(database, progressQuery);
    const isBegun = mission.departureInspectionId !== null || missionProgress.length > 0;
    if (!isBegun || isLive()) return { missionPrices, missionProgress };

    const records: Record<string, unknown> = {};
    for (const collection of LIVE_COLLECTIONS) {
      records[collection] = await readDocuments(
        database,
        queryDriverRecords(collection, mission, driverId),
      );
    }
    // If the mission became live meanwhile, its listeners have newer results.
    return { missionPrices, missionProgress, ...(isLive() ? {} : records) };
  };
}

interface RecordTask {
  id: string;
  mission: Mission;
}

function refreshRecords({ mission }: RecordTask): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const records = await dispatch(readRecords(mission)).catch((error: unknown) => {
      if (!getRefusalCode(error, getState())) throw error;
      // The mission's own snapshot reports why access was refused.
      return {};
    });
    const missionVersion = getMissionVersion(mission);
    dispatch(
      recordsUpdated({
        ...records,
        missionId: mission.id,
        missionVersion,
        isRefreshRequested: false,
      }),
    );
  };
}

const selectRecordTasks = createSelector(
  [selectStoredMissions, (state: RootState) => selectOutbox(state).records, selectViewedMissionIds],
  (storedMissions, records, viewedIds): RecordTask[] => {
    const getRank = ({ id, earliestPickup }: Mission) =>
      viewedIds.includes(id) ? 0 : earliestPickup;
    return Object.values(storedMissions)
      .filter(({ mission, hasAccess }) => {
        const { missionVersion, isRefreshRequested } = records[mission.id] ?? {};
        return hasAccess && (missionVersion !== getMissionVersion(mission) || isRefreshRequested);
      })
      .sort((first, second) => getRank(first.mission) - getRank(second.mission))
      .map(({ mission }) => ({ id: `records/${mission.id}`, mission }));
  },
);

export const recordWorker: Worker<RecordTask> = {
  selectConcurrency: () => MAX_READ_CONCURRENCY,
  selectTasks: (state) => (selectCanSend(state) ? selectRecordTasks(state) : []),
  runTask: refreshRecords,
};
