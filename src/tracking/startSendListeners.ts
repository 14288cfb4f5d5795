import { SECOND_MS } from '../../domain';
import { connectionRestored, requestFailed } from '../store/connectivity/connectivitySlice';
import type { AppStartListening, RootState } from '../store/createStore';
import {
  selectCanSend,
  selectDriverId,
  selectStoredMissions,
  selectUnsentCommands,
} from '../sync/outbox/outboxSelectors';
import { saveFailed } from '../sync/outbox/saveSlice';
import { createTrackSender } from './createTrackSender';
import { createTrackStorage } from './createTrackStorage';
import { positionSendSettled, targetChanged } from './trackingSlice';

const POLL_INTERVAL_MS = 2 * SECOND_MS;

function selectShouldSendPosition(state: RootState): boolean {
  return state.tracking.isPositionPending && selectCanSend(state);
}

function selectMissionIdsWithTrack(state: RootState): string[] {
  const trackedIds = Object.values(selectStoredMissions(state))
    .filter((stored) => stored.isTracked)
    .map((stored) => stored.mission.id);
  const stoppedIds = selectUnsentCommands(state)
    .filter((command) => command.type === 'track')
    .map((command) => command.missionId);
  return [...trackedIds, ...stoppedIds];
}

export function startSendListeners(startListening: AppStartListening): void {
  // After a launch or an outage, positions go first. The uploads wait for `positionSendSettled`.
  startListening({
    predicate: (action, state, previousState) =>
      selectShouldSendPosition(state) &&
      (connectionRestored.match(action) || !selectShouldSendPosition(previousState)),
    effect: async (_action, { dispatch, extra, getState }) => {
      const userId = selectDriverId(getState());
      const senders = selectMissionIdsWithTrack(getState()).map((missionId) =>
        createTrackSender(extra, { userId, missionId }),
      );
      await Promise.allSettled(senders.map((sender) => sender.sendProgress()));
      dispatch(positionSendSettled());
    },
  });

  // The background task sends only when a fix arrives. While the app runs, this sends the rest.
  startListening({
    actionCreator: targetChanged,
    effect: async ({ payload: target }, listenerApi) => {
      const { cancelActiveListeners, delay, dispatch, extra, getState } = listenerApi;
      cancelActiveListeners();
      while (target) {
        try {
          if (selectCanSend(getState())) await createTrackSender(extra, target).sendTrackIfDue();
          const sendState = await createTrackStorage(extra, target).readSendState();
          if (sendState?.hasFailed) dispatch(requestFailed());
        } catch {
          dispatch(saveFailed());
        }
        await delay(POLL_INTERVAL_MS);
      }
    },
  });
}
