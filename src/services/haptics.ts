/** Haptic feedback, which a player feels through gloves without looking at the screen. */

import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

export function playSuccessHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Success);
}

export function playWarningHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Warning);
}

export function playErrorHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Error);
}

export function playSelectionHaptic(): void {
  void selectionAsync();
}
