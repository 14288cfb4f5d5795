import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface ConnectivityState {
  hasLink: boolean;
  offlineSince: number | null;
}

const initialState: ConnectivityState = { hasLink: true, offlineSince: null };

/** Dispatched when a request gets no answer. A probe then decides whether the app is offline. */
export const requestFailed = createAction('connectivity/requestFailed');

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState,
  reducers: {
    linkChanged: (state, { payload: hasLink }: PayloadAction<boolean>) => {
      state.hasLink = hasLink;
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

export const { connectionLost, connectionRestored, linkChanged } = connectivitySlice.actions;
export const { selectIsOffline, selectOfflineSince } = connectivitySlice.selectors;
