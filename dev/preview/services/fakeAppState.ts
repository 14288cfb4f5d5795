import { appState } from '@/src/services/device/systemServices';
import type { AppStateService } from '@/src/services/deviceServices';
import { devSettings, type DevSettings } from '../devSettings';

const SYSTEM_SETTINGS: (keyof DevSettings)[] = [
  'cameraPermission',
  'foregroundLocationPermission',
  'backgroundLocationPermission',
  'isLocationEnabled',
  'isLocationPrecise',
];

/** A change of permission counts as a return from the phone's Settings or from a system prompt. */
export const fakeAppState: AppStateService = {
  watchForeground: (onForeground) => {
    let previousSettings = devSettings.getValue();
    const stopWatchingSettings = devSettings.subscribe((settings) => {
      const hasChanged = SYSTEM_SETTINGS.some((name) => settings[name] !== previousSettings[name]);
      previousSettings = settings;
      if (hasChanged) onForeground();
    });
    const stopWatchingPage = appState.watchForeground(onForeground);
    return () => {
      stopWatchingSettings();
      stopWatchingPage();
    };
  },
};
