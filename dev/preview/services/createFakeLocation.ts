import { createObservable } from '@/dev/fakes/createObservable';
import type { LocationFix } from '@/domain';
import type { Unsubscribe } from '@/src/services/deviceServices';
import type { LocationPermission, LocationService } from '@/src/services/LocationService';
import { devSettings } from '../devSettings';
import { answerPermissionPrompt } from './answerPermissionPrompt';

/** The newest reading of the simulated GPS receiver, or `null` while it has none. */
export const simulatedFix = createObservable<LocationFix | null>(null);

function getPermission(): Promise<LocationPermission> {
  const settings = devSettings.getValue();
  return Promise.resolve({
    foreground: settings.foregroundLocationPermission,
    background: settings.backgroundLocationPermission,
    isPrecise: settings.isLocationPrecise,
    isServiceEnabled: settings.isLocationEnabled,
  });
}

function watchSimulatedFixes(onFix: (fix: LocationFix) => void): Unsubscribe {
  return simulatedFix.watchValue((fix) => {
    const { foregroundLocationPermission, isLocationEnabled } = devSettings.getValue();
    if (fix && isLocationEnabled && foregroundLocationPermission === 'granted') onFix(fix);
  });
}

export function createFakeLocation(
  onBackgroundFixes: (fixes: LocationFix[]) => Promise<void>,
): LocationService {
  let stopUpdates: Unsubscribe | null = null;
  return {
    getPermission,
    requestPermission: (scope) => {
      answerPermissionPrompt(`${scope}LocationPermission`);
      return getPermission();
    },
    watchFixes: (onFix) => Promise.resolve(watchSimulatedFixes(onFix)),
    startBackgroundUpdates: () => {
      stopUpdates ??= watchSimulatedFixes((fix) => void onBackgroundFixes([fix]));
      return Promise.resolve();
    },
    stopBackgroundUpdates: () => {
      stopUpdates?.();
      stopUpdates = null;
      return Promise.resolve();
    },
  };
}
