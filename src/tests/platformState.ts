/** Lets a test change what AppState and NetInfo report. */

import NetInfo from '@react-native-community/netinfo';
import { AppState, type AppStateStatus } from 'react-native';

const appStateListeners = new Set<(state: AppStateStatus) => void>();
const networkListeners = new Set<(state: { isConnected: boolean }) => void>();

export function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  appStateListeners.forEach((listener) => listener(state));
}

export function setNetworkConnected(isConnected: boolean) {
  networkListeners.forEach((listener) => listener({ isConnected }));
}

export function resetPlatformState() {
  AppState.currentState = 'active';
  appStateListeners.clear();
  jest.mocked(AppState.addEventListener).mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  jest.mocked(NetInfo.addEventListener).mockImplementation((listener) => {
    networkListeners.add(listener);
    listener({ isConnected: true });
    return () => networkListeners.delete(listener);
  });
}
