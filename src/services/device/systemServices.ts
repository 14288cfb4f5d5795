import { getStringAsync } from 'expo-clipboard';
import * as Haptics from 'expo-haptics';
import { AppState } from 'react-native';
import type { AppStateService, ClipboardService, HapticsService } from '../deviceServices';

export const appState: AppStateService = {
  watchForeground: (onForeground) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') onForeground();
    });
    return () => subscription.remove();
  },
};

export const clipboard: ClipboardService = { getText: () => getStringAsync() };

const FEEDBACK_PLAYERS = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export const haptics: HapticsService = { playFeedback: (type) => void FEEDBACK_PLAYERS[type]() };
