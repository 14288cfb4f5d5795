import type { LocationFix } from '@/domain';
import type { PermissionStatus, Unsubscribe } from './deviceServices';

export interface LocationPermission {
  foreground: PermissionStatus;
  background: PermissionStatus;
  /** False if the user granted only an approximate location. */
  isPrecise: boolean;
  /** False while the phone's Location switch is off, whatever the permissions. */
  isServiceEnabled: boolean;
}

export interface LocationService {
  getPermission: () => Promise<LocationPermission>;
  requestPermission: (scope: 'foreground' | 'background') => Promise<LocationPermission>;
  /** Reports fixes while the app is in the foreground. */
  watchFixes: (onFix: (fix: LocationFix) => void) => Promise<Unsubscribe>;
  /** Delivers fixes to the background task that the entry point defines. Safe to repeat. */
  startBackgroundUpdates: () => Promise<void>;
  /** Succeeds if updates are not running. */
  stopBackgroundUpdates: () => Promise<void>;
}
