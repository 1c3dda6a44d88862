import * as ExpoHaptics from 'expo-haptics';
import type { HapticFeedback, Haptics } from '../haptics';

const FEEDBACK_PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => ExpoHaptics.selectionAsync(),
  impact: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Medium),
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
  error: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Error),
};

export const phoneHaptics: Haptics = {
  playFeedback(feedback) {
    FEEDBACK_PLAYERS[feedback]().catch(() => undefined);
  },
};
