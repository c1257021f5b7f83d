import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync
} from "expo-haptics";
import type { HapticFeedback, Haptics } from "core/services/device";

const FEEDBACK_FUNCTIONS: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => selectionAsync(),
  longPress: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error)
};

export const haptics: Haptics = { play: (feedback) => void FEEDBACK_FUNCTIONS[feedback]() };
