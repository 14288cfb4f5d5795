import * as Location from 'expo-location';
import type { LocationObject } from 'expo-location';
import { convertSpeed } from 'geolib';
import { SECOND_MS, type LocationFix } from '@/domain';
import type { LocationPermission, LocationService } from '../LocationService';
import { LOCATION_TASK_NAME } from './defineLocationTask';
import { toPermissionStatus } from './toPermissionStatus';

export function toLocationFix({ coords, timestamp }: LocationObject): LocationFix {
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
  const [foreground, background] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
  ]);
  return {
    foreground: toPermissionStatus(foreground),
    background: toPermissionStatus(background),
    isPrecise: foreground.ios?.accuracy !== 'reduced' && foreground.android?.accuracy !== 'coarse',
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
  startBackgroundUpdates: () =>
    Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, BACKGROUND_OPTIONS),
  stopBackgroundUpdates: async () => {
    if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
    }
  },
};
