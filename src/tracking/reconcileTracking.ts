import { SECOND_MS, trackSchema } from '@/domain';
import type { AppThunk, RootState } from '@/src/createStore';
import type { LocationService } from '@/src/services/LocationService';
import {
  selectDriverId,
  selectStoredMissions,
  selectStoredRecords,
} from '@/src/sync/outbox/outboxSelectors';
import { commandsQueued, storedMissionUpdated } from '@/src/sync/outbox/outboxSlice';
import type { ListenerApi } from '@/src/sync/startSerialListener';
import { createTrackStorage } from '@/src/sync/track/createTrackStorage';
import {
  removeTrackingTarget,
  writeTrackingTarget,
  type TrackingTarget,
  type TrackKey,
} from '@/src/sync/track/trackingTarget';
import { selectMissionIdToTrack } from './selectMissionIdToTrack';
import { targetChanged } from './trackingSlice';
import { handleTrackingError } from './trackingThunks';

const PROGRESS_TIMEOUT_MS = 2 * SECOND_MS;

/** Starts background updates if the permissions allow them, and returns the resulting status. */
async function startUpdates(location: LocationService): Promise<TrackingTarget['trackingStatus']> {
  const { foreground, background, isServiceEnabled } = await location.getPermission();
  // Running updates are left on, so that they resume with the switch, also in the background.
  if (!isServiceEnabled) return 'unavailable';
  if (foreground !== 'granted' || background !== 'granted') {
    await location.stopBackgroundUpdates();
    return foreground === 'granted' ? 'foreground' : 'unavailable';
  }
  try {
    await location.startBackgroundUpdates();
    return 'background';
  } catch {
    // Android refuses to start the service while the app is in the background.
    return 'foreground';
  }
}

/** A driver who changes phones mid-trip continues the route that the server holds. */
async function initializeTrack({ condition, extra, getState }: ListenerApi, trackKey: TrackKey) {
  const trackStorage = createTrackStorage(extra, trackKey);
  if (await trackStorage.readTrack()) return;

  const selectRecords = (state: RootState) => selectStoredRecords(state, trackKey.missionId);
  const isLoading = (state: RootState) =>
    selectRecords(state).missionVersion === null && state.connectivity.isNetworkConnected;
  if (isLoading(getState())) {
    await condition((_action, state) => !isLoading(state), PROGRESS_TIMEOUT_MS);
  }
  const progress = selectRecords(getState()).missionProgress.find(
    ({ ownerId }) => ownerId === trackKey.userId,
  );
  await trackStorage.writeTrack(
    trackSchema.parse({ ...progress, lastRecordedPoint: progress?.lastPoint }),
  );
}

/** Queues a `track` command for each mission, except `trackedMissionId`, that was being tracked. */
function queueStoppedTracks(trackedMissionId: string | null): AppThunk {
  return (dispatch, getState) => {
    for (const [missionId, { isTracked }] of Object.entries(selectStoredMissions(getState()))) {
      if (!isTracked || missionId === trackedMissionId) continue;
      const id = `track/${missionId}`;
      dispatch(commandsQueued([{ type: 'track', id, missionId, queuedAt: Date.now() }]));
      dispatch(storedMissionUpdated({ id: missionId, isTracked: false }));
    }
  };
}

/** Starts or stops location updates to match the optimistic status of the driver's missions. */
export async function reconcileTracking(listenerApi: ListenerApi): Promise<void> {
  const { dispatch, extra, getState } = listenerApi;
  const missionId = selectMissionIdToTrack(getState());
  if (missionId === undefined) return;

  if (missionId === null) {
    dispatch(targetChanged(null));
    await removeTrackingTarget(extra.storage);
    dispatch(queueStoppedTracks(null));
    await extra.location.stopBackgroundUpdates();
    return;
  }

  const trackKey = { userId: selectDriverId(getState()), missionId };
  dispatch(storedMissionUpdated({ id: missionId, isTracked: true }));
  try {
    await initializeTrack(listenerApi, trackKey);
    const mission = selectStoredMissions(getState())[missionId]?.mission;
    const target = {
      ...trackKey,
      organizationIds: mission && {
        logisticsOrgId: mission.logisticsOrgId,
        clientOrgId: mission.clientOrgId,
      },
      trackingStatus: await startUpdates(extra.location),
    };
    await writeTrackingTarget(extra.storage, target);
    dispatch(targetChanged(target));
  } catch (error) {
    dispatch(targetChanged({ ...trackKey, trackingStatus: 'unavailable' }));
    dispatch(handleTrackingError(error));
  }
  dispatch(queueStoppedTracks(missionId));
}
