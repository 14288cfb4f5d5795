import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { convertSpeed } from 'geolib';
import { AppState } from 'react-native';
import { SECOND_MS, type LocationFix } from '@/domain';
import type { LocationPermission, LocationService } from '../LocationService';
import { toPermissionStatus } from './toPermissionStatus';

export const LOCATION_TASK_NAME = 'keyroute-location';

function toLocationFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyMeters: coords.accuracy,
    // iOS reports an unknown speed as -1, and timestamps with a fraction of a millisecond.
    speedKmh: coords.speed === null || coords.speed < 0 ? null : convertSpeed(coords.speed, 'kmh'),
    recordedAt: Math.round(timestamp),
  };
}

// Android requires both intervals to pass and iOS ignores the time, so tracking samples the fixes.
const FIX_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  distanceInterval: 0,
  timeInterval: 2 * SECOND_MS,
  // Dismissing Android's dialog resumes the app, whose check on resume would open it again.
  mayShowUserSettingsDialog: false,
};

const BACKGROUND_OPTIONS: Location.LocationTaskOptions = {
  ...FIX_OPTIONS,
  activityType: Location.ActivityType.AutomotiveNavigation,
  // The native default is true, although it is documented as false.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Transfer in progress',
    notificationBody: 'Keyroute shares the vehicle’s position until you deliver it.',
  },
};

async function getPermission(): Promise<LocationPermission> {
  const [foreground, background, isServiceEnabled] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
    Location.hasServicesEnabledAsync(),
  ]);
  return {
    foreground: toPermissionStatus(foreground),
    background: toPermissionStatus(background),
    isPrecise: foreground.ios?.accuracy !== 'reduced' && foreground.android?.accuracy !== 'coarse',
    isServiceEnabled,
  };
}

export const location: LocationService = {
  getPermission,
  requestPermission: async (scope) => {
    if (scope === 'foreground') await Location.requestForegroundPermissionsAsync();
    else await Location.requestBackgroundPermissionsAsync();
    return getPermission();
  },
  watchFixes: async (onFix) => {
    const subscription = await Location.watchPositionAsync(FIX_OPTIONS, (position) =>
      onFix(toLocationFix(position)),
    );
    return () => subscription.remove();
  },
  startBackgroundUpdates: async () => {
    // Android refuses to start the service from the background, even if it is already running.
    const isInBackground = AppState.currentState === 'background';
    if (isInBackground && (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)))
      return;
    await Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, BACKGROUND_OPTIONS);
  },
  stopBackgroundUpdates: async () => {
    if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
    }
  },
};

/** Call at module scope: a headless start mounts no view, and unregisters an undefined task. */
export function defineLocationTask(onFixes: (fixes: LocationFix[]) => Promise<void>): void {
  defineTask<{ locations: Location.LocationObject[] }>(
    LOCATION_TASK_NAME,
    async ({ data, error }) => {
      // An error event carries no locations. The system keeps the task and delivers the next fix.
      if (!error) await onFixes(data.locations.map(toLocationFix));
    },
  );
}
