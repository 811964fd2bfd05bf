/** Short messages that `ToastHost` draws above every screen. */

import Toast from 'react-native-toast-message';

import { playErrorHaptic, playWarningHaptic } from './haptics';

const LONG_VISIBILITY_MS = 8_000;

export function showInfoToast(message: string): void {
  Toast.show({ type: 'info', text1: message });
}

/** For a change that the player did not make, and so is not expecting. */
export function showNoticeToast(message: string): void {
  playWarningHaptic();
  Toast.show({ type: 'notice', text1: message, visibilityTime: LONG_VISIBILITY_MS });
}

export function showRetryToast(message: string, onRetry: () => void): void {
  playErrorHaptic();
  Toast.show({
    type: 'error',
    text1: message,
    visibilityTime: LONG_VISIBILITY_MS,
    props: { onRetry },
  });
}

export function hideToast(): void {
  Toast.hide();
}
