import type { LocationFix } from '@/domain';
import type { AppStartListening, RootState } from '@/src/createStore';
import { startSerialListener } from '@/src/sync/startSerialListener';
import { recordFixes } from './handleLocationFixes';
import { fixReceived, permissionChecked } from './trackingSlice';
import { handleTrackingError } from './trackingThunks';

function selectIsRecordingInForeground({ tracking }: RootState): boolean {
  return tracking.target?.trackingStatus === 'foreground';
}

function selectShouldWatchFixes(state: RootState): boolean {
  const { permission, watcherCount } = state.tracking;
  const isRequested =
    watcherCount > 0 && permission?.foreground === 'granted' && permission.isServiceEnabled;
  return isRequested || selectIsRecordingInForeground(state);
}

/** One foreground subscription serves the maps, the photo stamps and foreground-only tracking. */
export function startForegroundListeners(startListening: AppStartListening): void {
  const unrecordedFixes: LocationFix[] = [];

  startSerialListener(startListening, {
    selectors: [selectShouldWatchFixes],
    matcher: permissionChecked.match,
    effect: async ({ condition, dispatch, getState, extra: { location } }) => {
      if (!selectShouldWatchFixes(getState())) return;
      const unsubscribe = await location.watchFixes((fix) => {
        if (selectIsRecordingInForeground(getState())) unrecordedFixes.push(fix);
        dispatch(fixReceived(fix));
      });
      try {
        if (!selectShouldWatchFixes(getState())) return;
        await condition((_action, state) => !selectShouldWatchFixes(state));
      } finally {
        unsubscribe();
      }
    },
  });

  startSerialListener(startListening, {
    selectors: [],
    matcher: fixReceived.match,
    effect: async ({ dispatch, extra, getState }) => {
      const fixes = unrecordedFixes.splice(0);
      const { target } = getState().tracking;
      if (!target || fixes.length === 0) return;
      await recordFixes(extra, target, fixes).catch((error: unknown) =>
        dispatch(handleTrackingError(error)),
      );
    },
  });
}
