import { createSelector, isAnyOf } from '@reduxjs/toolkit';
import type { AppStartListening } from '@/src/createStore';
import type { KeyValueStorage } from '@/src/services/storageServices';
import { api } from '@/src/store/api/api';
import { retryFailedQueries } from '@/src/store/api/retryFailedQueries';
import { connectionRestored } from '@/src/store/connectivity/connectivitySlice';
import { selectIsAuthenticated } from '@/src/store/session/sessionSlice';
import { applySnapshots } from './missions/applySnapshots';
import { removeMission, selectRemovableMissionId } from './missions/removeMission';
import { selectWatchedQueries, selectWatchResults } from './missions/snapshotSelectors';
import { selectStoredMissions } from './outbox/outboxSelectors';
import { startPersistenceListener } from './outbox/startPersistenceListener';
import { retryRequested } from './queue/attemptsSlice';
import { commandWorker } from './queue/commandWorker';
import { fileWorker } from './queue/fileWorker';
import { startWorker } from './queue/startWorker';
import { uploadWorker } from './queue/uploadWorker';
import { startSerialListener } from './startSerialListener';

const selectAssignmentsKey = createSelector([selectStoredMissions], (storedMissions) =>
  Object.values(storedMissions)
    .map(({ mission, hasAccess }) => hasAccess && mission.assignmentId)
    .join(),
);

/** Keeps every mission of the driver subscribed, on screen or not, so that it works offline. */
function startMissionListeners(startListening: AppStartListening): void {
  const subscriptions = new Map<string, { unsubscribe: () => void }>();

  startSerialListener(startListening, {
    selectors: [selectWatchedQueries],
    effect: ({ dispatch, getState }) => {
      const queries = selectWatchedQueries(getState());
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

  // A new session or a new assignment can restore access that a failed query lacked.
  startSerialListener(startListening, {
    selectors: [selectIsAuthenticated, selectAssignmentsKey],
    matcher: isAnyOf(connectionRestored, retryRequested),
    effect: ({ dispatch }) => dispatch(retryFailedQueries()),
  });

  startSerialListener(startListening, {
    selectors: [selectWatchResults],
    effect: ({ dispatch }) => dispatch(applySnapshots()),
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
  startWorker(startListening, commandWorker);
  startWorker(startListening, fileWorker);
  startWorker(startListening, uploadWorker);
}
