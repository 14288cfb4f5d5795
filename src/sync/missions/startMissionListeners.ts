import { createSelector, isAnyOf } from '@reduxjs/toolkit';
import { api } from '../../store/api/api';
import { retryFailedQueries } from '../../store/api/retryFailedQueries';
import { connectionRestored } from '../../store/connectivity/connectivitySlice';
import type { AppStartListening } from '../../store/createStore';
import { selectIsAuthenticated } from '../../store/session/sessionSlice';
import { selectStoredMissions } from '../outbox/outboxSelectors';
import { retryRequested } from '../queue/attemptsSlice';
import { startSerialListener } from '../startSerialListener';
import { applySnapshots } from './applySnapshots';
import { removeMission, selectRemovableMissionId } from './removeMission';
import { selectWatchedQueries, selectWatchResults } from './snapshotSelectors';

const selectAssignmentsKey = createSelector([selectStoredMissions], (storedMissions) =>
  Object.values(storedMissions)
    .map(({ mission, hasAccess }) => hasAccess && mission.assignmentId)
    .join(),
);

/** Keeps every mission of the driver subscribed, on screen or not, so that it works offline. */
export function startMissionListeners(startListening: AppStartListening): void {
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
