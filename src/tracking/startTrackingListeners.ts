import { SECOND_MS } from '@/domain';
import type { AppStartListening } from '@/src/createStore';
import { appStarted, appStopped } from '@/src/store/lifecycle';
import { startSerialListener } from '@/src/sync/startSerialListener';
import { reconcileTracking } from './reconcileTracking';
import { selectMissionIdToTrack } from './selectMissionIdToTrack';
import { startForegroundListeners } from './startForegroundListeners';
import { startSendListeners } from './startSendListeners';
import { permissionChecked, targetChanged } from './trackingSlice';
import { checkLocationPermission } from './trackingThunks';

const SWITCH_POLL_INTERVAL_MS = 10 * SECOND_MS;

export function startTrackingListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: appStarted,
    effect: async (_action, { dispatch, take, extra: { appState } }) => {
      const checkPermission = () => void dispatch(checkLocationPermission());
      checkPermission();
      await take(appStopped.match).finally(appState.watchForeground(checkPermission));
    },
  });

  // Android's quick settings toggle the Location switch without pausing the app.
  startListening({
    actionCreator: targetChanged,
    effect: async ({ payload: target }, listenerApi) => {
      const { cancelActiveListeners, delay, dispatch, getState, pause, extra } = listenerApi;
      cancelActiveListeners();
      while (target) {
        await delay(SWITCH_POLL_INTERVAL_MS);
        const permission = await pause(extra.location.getPermission());
        if (permission.isServiceEnabled !== getState().tracking.permission?.isServiceEnabled) {
          dispatch(permissionChecked(permission));
        }
      }
    },
  });

  startSerialListener(startListening, {
    // A full disk also fails reconciliation, so it runs again once saving has recovered.
    selectors: [selectMissionIdToTrack, (state) => state.save.hasFailed],
    matcher: permissionChecked.match,
    effect: reconcileTracking,
  });

  startForegroundListeners(startListening);
  startSendListeners(startListening);
}
