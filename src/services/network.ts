/** Network changes. They only prompt reconnection: real traffic decides what is shown as offline. */

import NetInfo from '@react-native-community/netinfo';

/** Calls `onChange` with the current state and after each change. Returns the unsubscriber. */
export function subscribeToNetwork(onChange: (isConnected: boolean) => void): () => void {
  // The reachability probe polls a Google address on iOS, and its result is not used.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
