import * as Haptics from 'expo-haptics';
import type { HapticsService } from '../deviceServices';

const FEEDBACK_PLAYERS = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export const haptics: HapticsService = { playFeedback: (type) => void FEEDBACK_PLAYERS[type]() };
