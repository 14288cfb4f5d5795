import type { AppStartListening } from '@/src/createStore';
import { appStarted, appStopped } from '@/src/store/lifecycle';
import { startSerialListener } from '@/src/sync/startSerialListener';
import { reconcileTracking } from './reconcileTracking';
import { selectMissionIdToTrack } from './selectMissionIdToTrack';
import { startForegroundListeners } from './startForegroundListeners';
import { startSendListeners } from './startSendListeners';
import { permissionChecked } from './trackingSlice';
import { checkLocationPermission } from './trackingThunks';

export function startTrackingListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: appStarted,
    effect: async (_action, { dispatch, take, extra: { appState } }) => {
      const checkPermission = () => void dispatch(checkLocationPermission());
      checkPermission();
      await take(appStopped.match).finally(appState.watchForeground(checkPermission));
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
