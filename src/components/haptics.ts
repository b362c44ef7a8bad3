import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

const haptics = {
  tap: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  failure: () => notificationAsync(NotificationFeedbackType.Error),
};

export function playHaptic(kind: keyof typeof haptics): void {
  // A device without a vibration motor rejects, which changes nothing for the member.
  haptics[kind]().catch(() => undefined);
}
