/** Whether the app is on screen. */

import { AppState } from 'react-native';

/** iOS's `inactive` state (Control Center, a system prompt) counts as the foreground. */
export function isInBackground(): boolean {
  return AppState.currentState === 'background';
}

/** Returns the unsubscriber. */
export function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}
