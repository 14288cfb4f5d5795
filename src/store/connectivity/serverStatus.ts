import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { MINUTE_MS, toAppErrorData } from '@/domain';
import type { AppStartListening, AppThunk } from '@/src/createStore';
import { appStarted, appStopped } from '../lifecycle';
import { selectIsAuthenticated } from '../session/sessionSlice';
import { connectionRestored } from './connectivitySlice';

/** A smaller offset can be the request's own latency. */
const MIN_CLOCK_OFFSET_MS = MINUTE_MS;

export const serverStatusSlice = createSlice({
  name: 'serverStatus',
  initialState: { clockOffsetMs: 0, isAppOutdated: false },
  reducers: {
    clockCompared: (_state, { payload: offsetMs }: PayloadAction<number>) => ({
      clockOffsetMs: Math.abs(offsetMs) < MIN_CLOCK_OFFSET_MS ? 0 : offsetMs,
      isAppOutdated: false,
    }),
    appRefused: (state) => {
      state.isAppOutdated = true;
    },
  },
  selectors: {
    /** The server's time minus the phone's. */
    selectClockOffsetMs: (state) => state.clockOffsetMs,
    selectIsAppOutdated: (state) => state.isAppOutdated,
  },
});

const { appRefused, clockCompared } = serverStatusSlice.actions;
export const { selectClockOffsetMs, selectIsAppOutdated } = serverStatusSlice.selectors;

function checkServerStatus(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { errorReporter, serverClock }) => {
    if (!selectIsAuthenticated(getState())) return;
    const requestedAt = Date.now();
    try {
      const serverTime = await serverClock.fetchTime();
      // A longer wait means that the app was suspended, so `serverTime` is out of date.
      const isCurrent = Date.now() - requestedAt < MIN_CLOCK_OFFSET_MS;
      if (isCurrent) dispatch(clockCompared(serverTime - Date.now()));
    } catch (error) {
      if (toAppErrorData(error).code === 'app_outdated') dispatch(appRefused());
      errorReporter.reportError(error, 'request');
    }
  };
}

/** Checks the clock and the app's version at sign-in, on reconnection and on each return to the app. */
export function startServerStatusListeners(startListening: AppStartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      connectionRestored.match(action) ||
      selectIsAuthenticated(state) !== selectIsAuthenticated(previousState),
    effect: (_action, { dispatch }) => dispatch(checkServerStatus()),
  });

  startListening({
    actionCreator: appStarted,
    effect: async (_action, { dispatch, take, extra: { appState } }) => {
      const unsubscribe = appState.watchForeground(() => void dispatch(checkServerStatus()));
      await take(appStopped.match).finally(unsubscribe);
    },
  });
}
