/** Short messages that `ToastHost` draws above every screen. */

import Toast from 'react-native-toast-message';

import { playErrorHaptic } from './haptics';

const ERROR_VISIBILITY_MS = 8_000;

export function showInfoToast(message: string): void {
  Toast.show({ type: 'info', text1: message });
}

export function showRetryToast(message: string, onRetry: () => void): void {
  playErrorHaptic();
  Toast.show({
    type: 'error',
    text1: message,
    visibilityTime: ERROR_VISIBILITY_MS,
    props: { onRetry },
  });
}

export function hideToast(): void {
  Toast.hide();
}
