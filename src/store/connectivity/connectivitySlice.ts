import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface ConnectivityState {
  isNetworkConnected: boolean;
  offlineSince: number | null;
}

const initialState: ConnectivityState = { isNetworkConnected: true, offlineSince: null };

/** Dispatched when a request gets no response. A probe then decides whether the app is offline. */
export const requestFailed = createAction('connectivity/requestFailed');

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState,
  reducers: {
    networkChanged: (state, { payload: isNetworkConnected }: PayloadAction<boolean>) => {
      state.isNetworkConnected = isNetworkConnected;
    },
    connectionLost: (state, { payload: lostAt }: PayloadAction<number>) => {
      state.offlineSince ??= lostAt;
    },
    /** Dispatched once for each change from offline to online. */
    connectionRestored: (state) => {
      state.offlineSince = null;
    },
  },
  selectors: {
    selectIsOffline: (state) => state.offlineSince !== null,
    selectOfflineSince: (state) => state.offlineSince,
  },
});

export const { connectionLost, connectionRestored, networkChanged } = connectivitySlice.actions;
export const { selectIsOffline, selectOfflineSince } = connectivitySlice.selectors;
