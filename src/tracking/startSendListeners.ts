import { SECOND_MS } from '@/domain';
import type { AppStartListening, AppThunk, RootState } from '@/src/createStore';
import { connectionRestored, requestFailed } from '@/src/store/connectivity/connectivitySlice';
import {
  selectCanSend,
  selectDriverId,
  selectStoredMissions,
  selectUnsentCommands,
} from '@/src/sync/outbox/outboxSelectors';
import { createTrackSender } from '@/src/sync/track/createTrackSender';
import { createTrackStorage } from '@/src/sync/track/createTrackStorage';
import type { TrackKey } from '@/src/sync/track/trackingTarget';
import { positionSendSettled, targetChanged } from './trackingSlice';
import { handleTrackingError } from './trackingThunks';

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

/** Also dispatches a failure of the background task, which runs without a store. */
function sendDueTrack(trackKey: TrackKey): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    try {
      await createTrackSender(services, trackKey).sendTrackIfDue();
      const sendState = await createTrackStorage(services, trackKey).readSendState();
      if (sendState?.hasFailed) dispatch(requestFailed());
    } catch (error) {
      dispatch(handleTrackingError(error));
    }
  };
}

export function startSendListeners(startListening: AppStartListening): void {
  // After a launch or an outage, positions are sent first. Uploads wait for `positionSendSettled`.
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

  // The background task sends only when a fix arrives, so the running app also polls for unsent points.
  startListening({
    actionCreator: targetChanged,
    effect: async ({ payload: target }, listenerApi) => {
      const { cancelActiveListeners, delay, dispatch, getState } = listenerApi;
      cancelActiveListeners();
      while (target) {
        if (selectCanSend(getState())) await dispatch(sendDueTrack(target));
        await delay(POLL_INTERVAL_MS);
      }
    },
  });
}
