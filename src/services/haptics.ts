/** Haptic feedback, which a player feels through gloves without looking at the screen. */

import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';
import { Vibration } from 'react-native';

import type { AlertKind } from './api/schema.generated';

/** Android alternates pauses and pulses; iOS reads every value as a pause before a fixed pulse. */
const VIBRATION_PATTERN_MS_BY_KIND: Record<AlertKind, number[]> = {
  sos: [0, 800, 500, 800, 500, 800, 500, 800],
  announcement: [0, 500, 500, 500],
};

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

/** Runs the vibration motor, since a haptic tap is too weak to feel through a pouch. */
export function playAlertVibration(kind: AlertKind): void {
  // iOS ignores a pattern while another is running.
  Vibration.cancel();
  Vibration.vibrate(VIBRATION_PATTERN_MS_BY_KIND[kind]);
}
