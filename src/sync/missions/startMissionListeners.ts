import { createSelector, isAnyOf } from '@reduxjs/toolkit';
import { api } from '../../store/api/api';
import { connectionRestored } from '../../store/connectivity/connectivitySlice';
import type { AppStartListening } from '../../store/createStore';
import { selectIsAuthenticated } from '../../store/session/sessionSlice';
import { selectStoredMissions } from '../outbox/outboxSelectors';
import { retryRequested } from '../queue/attemptsSlice';
import { startSerialListener } from '../startSerialListener';
import { applySnapshots } from './applySnapshots';
import { removeMission, selectRemovableMissionId } from './removeMission';
import { retryFailedQueries } from './retryFailedQueries';
import { selectWatchRequests, selectWatchResults } from './snapshotSelectors';

const selectAssignmentsKey = createSelector([selectStoredMissions], (storedMissions) =>
  Object.values(storedMissions)
    .map(({ mission, hasAccess }) => hasAccess && mission.assignmentId)
    .join(),
);

/** Keeps every mission of the driver subscribed, on screen or not, so that it works offline. */
export function startMissionListeners(startListening: AppStartListening): void {
  const subscriptions = new Map<string, { retryCount: number; unsubscribe: () => void }>();

  startSerialListener(startListening, {
    selectors: [selectWatchRequests],
    effect: ({ dispatch, getState }) => {
      const requests = selectWatchRequests(getState());
      for (const [key, { retryCount, unsubscribe }] of subscriptions) {
        if (requests.get(key)?.retryCount === retryCount) continue;
        subscriptions.delete(key);
        unsubscribe();
      }
      for (const [key, request] of requests) {
        if (subscriptions.has(key)) continue;
        const subscription = dispatch(api.endpoints.watchDocuments.initiate(request));
        subscriptions.set(key, {
          retryCount: request.retryCount,
          unsubscribe: () => subscription.unsubscribe(),
        });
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
