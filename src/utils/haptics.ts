import * as Haptics from 'expo-haptics';

// A device without a haptic engine rejects the call, which changes nothing for the user.

export function playSelectionHaptic(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(() => {});
}

export function playSuccessHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(() => {});
}
