import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { parseFix, type LocationFix, type Position } from '@/domain';
import type { LocationPermission } from '@/src/services/LocationService';
import { connectionRestored } from '@/src/store/connectivity/connectivitySlice';
import { outboxRestored } from '@/src/sync/outbox/outboxSlice';
import type { TrackingTarget } from '@/src/sync/track/trackingTarget';

interface TrackingState {
  /** `null` until it has been read. */
  permission: LocationPermission | null;
  /** `null` while no mission is tracked. */
  target: TrackingTarget | null;
  /** The number of mounted components that need `currentPosition`. */
  watcherCount: number;
  currentPosition: Position | null;
  /** True from a launch or a reconnection until the newest position has been sent. */
  isPositionPending: boolean;
  /** True from a failed write of the track until the next reconciliation. */
  hasStorageFailed: boolean;
}

const initialState: TrackingState = {
  permission: null,
  target: null,
  watcherCount: 0,
  currentPosition: null,
  isPositionPending: false,
  hasStorageFailed: false,
};

export const trackingSlice = createSlice({
  name: 'tracking',
  initialState,
  reducers: {
    permissionChecked: (state, { payload }: PayloadAction<LocationPermission>) => {
      state.permission = payload;
      if (payload.foreground !== 'granted') state.currentPosition = null;
    },
    targetChanged: (state, { payload }: PayloadAction<TrackingTarget | null>) => {
      state.target = payload;
      state.hasStorageFailed = false;
    },
    trackStorageFailed: (state) => {
      state.hasStorageFailed = true;
    },
    watcherAdded: (state) => {
      state.watcherCount += 1;
    },
    watcherRemoved: (state) => {
      state.watcherCount -= 1;
    },
    fixReceived: (state, { payload: fix }: PayloadAction<LocationFix>) => {
      state.currentPosition = parseFix(fix) ?? state.currentPosition;
    },
    positionSendSettled: (state) => {
      state.isPositionPending = false;
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(isAnyOf(connectionRestored, outboxRestored), (state) => {
      state.isPositionPending = true;
    });
  },
});

export const {
  fixReceived,
  permissionChecked,
  positionSendSettled,
  targetChanged,
  trackStorageFailed,
  watcherAdded,
  watcherRemoved,
} = trackingSlice.actions;
