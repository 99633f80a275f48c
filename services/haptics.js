import {
  ImpactFeedbackStyle,
  impactAsync,
  NotificationFeedbackType,
  notificationAsync,
} from 'expo-haptics';

export function createHaptics() {
  return {
    playTick: () => impactAsync(ImpactFeedbackStyle.Light),
    playAlert: () => notificationAsync(NotificationFeedbackType.Warning),
  };
}
