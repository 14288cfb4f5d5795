import { useSyncExternalStore } from 'react';
import { z } from 'zod';
import { createObservable } from '../fakes/createObservable';

const STORAGE_KEY = 'keyroute.devSettings';

const permissionSchema = z.enum(['granted', 'denied', 'undetermined']).default('granted');

const devSettingsSchema = z.object({
  isOffline: z.boolean().default(false),
  cameraPermission: permissionSchema,
  foregroundLocationPermission: permissionSchema,
  backgroundLocationPermission: permissionSchema,
  isLocationEnabled: z.boolean().default(true),
  isLocationPrecise: z.boolean().default(true),
  uploads: z.enum(['normal', 'slow', 'failing']).default('normal'),
  reads: z.enum(['normal', 'pending', 'failing']).default('normal'),
  isStorageFull: z.boolean().default(false),
  isWazeInstalled: z.boolean().default(false),
  isDriving: z.boolean().default(false),
  isMenuVisible: z.boolean().default(true),
});
export type DevSettings = z.infer<typeof devSettingsSchema>;

function loadDevSettings(): DevSettings {
  return devSettingsSchema.parse(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'));
}

/** The state of the simulated phone, which the dev menu and the browser tests set. */
export const devSettings = createObservable(loadDevSettings());

export function reloadDevSettings(): void {
  devSettings.setValue(loadDevSettings());
}

window.addEventListener('storage', (event) => {
  if (event.key === STORAGE_KEY) reloadDevSettings();
});

export function updateDevSettings(changes: Partial<DevSettings>): void {
  const settings = { ...devSettings.getValue(), ...changes };
  localStorage.setItem(STORAGE_KEY, JSON.stringify(settings));
  devSettings.setValue(settings);
}

export function useDevSettings(): DevSettings {
  return useSyncExternalStore(devSettings.subscribe, devSettings.getValue);
}
