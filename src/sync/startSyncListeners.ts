import { isAnyOf } from '@reduxjs/toolkit';
import type { AppStartListening } from '@/src/createStore';
import type { KeyValueStorage } from '@/src/services/storageServices';
import { api } from '@/src/store/api/api';
import { retryFailedQueries } from '@/src/store/api/retryFailedQueries';
import { connectionRestored } from '@/src/store/connectivity/connectivitySlice';
import { selectIsAuthenticated, signedIn } from '@/src/store/session/sessionSlice';
import { applyMissionSnapshots, applyRecordSnapshots } from './missions/applySnapshots';
import { removeMission, selectRemovableMissionId } from './missions/removeMission';
import { resendRemovedWork, resolveConflicts } from './missions/resolveConflicts';
import { selectMemberships, selectMissionQueries } from './missions/snapshotSelectors';
import { recordWorker, startRecordListeners } from './missions/syncRecords';
import { selectViewedMissionIds } from './missions/viewedMissionsSlice';
import { selectCommandsById, selectOutbox, selectStoredMissions } from './outbox/outboxSelectors';
import { outboxRestored } from './outbox/outboxSlice';
import { startPersistenceListener } from './outbox/startPersistenceListener';
import { retryRequested } from './queue/attemptsSlice';
import { commandWorker } from './queue/commandWorker';
import { startDebounceListener } from './queue/editDebounce';
import { fileWorker } from './queue/fileWorker';
import { startWorker } from './queue/startWorker';
import { uploadWorker } from './queue/uploadWorker';
import { startSerialListener } from './startSerialListener';

/** Keeps a current copy of each of the driver's missions, on screen or not, so that it works offline. */
function startMissionListeners(startListening: AppStartListening): void {
  const subscriptions = new Map<string, { unsubscribe: () => void }>();

  startSerialListener(startListening, {
    selectors: [selectMissionQueries],
    effect: ({ dispatch, getState }) => {
      const queries = new Map(
        selectMissionQueries(getState()).map((query) => [JSON.stringify(query), query]),
      );
      for (const [key, subscription] of subscriptions) {
        if (queries.has(key)) continue;
        subscriptions.delete(key);
        subscription.unsubscribe();
      }
      for (const [key, query] of queries) {
        if (subscriptions.has(key)) continue;
        subscriptions.set(key, dispatch(api.endpoints.watchDocuments.initiate(query)));
      }
    },
  });

  startSerialListener(startListening, {
    selectors: [selectIsAuthenticated],
    matcher: isAnyOf(connectionRestored, retryRequested),
    effect: ({ dispatch }) => dispatch(retryFailedQueries()),
  });

  // A new invite restores the access that a failed query lacked.
  startSerialListener(startListening, {
    selectors: [selectMemberships],
    effect: ({ dispatch, getState }) => {
      if (selectMemberships(getState())) dispatch(retryFailedQueries());
    },
  });

  startSerialListener(startListening, {
    selectors: [(state) => state.api.queries, selectMissionQueries, selectViewedMissionIds],
    effect: ({ dispatch }) => dispatch(applyMissionSnapshots()),
  });

  startSerialListener(startListening, {
    selectors: [(state) => selectOutbox(state).records],
    effect: ({ dispatch }) => dispatch(applyRecordSnapshots()),
  });

  startSerialListener(startListening, {
    selectors: [selectCommandsById, selectStoredMissions],
    effect: ({ dispatch }) => dispatch(resolveConflicts()),
  });

  startListening({
    matcher: isAnyOf(connectionRestored, outboxRestored, signedIn),
    effect: (_action, { dispatch }) => dispatch(resendRemovedWork()),
  });

  startSerialListener(startListening, {
    selectors: [selectRemovableMissionId],
    effect: async ({ dispatch, getState }) => {
      const missionId = selectRemovableMissionId(getState());
      if (missionId) await dispatch(removeMission(missionId));
    },
  });
}

export function startSyncListeners(startListening: AppStartListening, storage: KeyValueStorage) {
  startPersistenceListener(startListening, storage);
  startMissionListeners(startListening);
  startRecordListeners(startListening);
  startDebounceListener(startListening);
  startWorker(startListening, recordWorker);
  startWorker(startListening, commandWorker);
  startWorker(startListening, fileWorker);
  startWorker(startListening, uploadWorker);
}
