import { AppState } from 'react-native';
import type { AppStateService } from '../deviceServices';

export const appState: AppStateService = {
  watchForeground: (onForeground) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') onForeground();
    });
    return () => subscription.remove();
  },
};
