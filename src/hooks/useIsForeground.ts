import { useSyncExternalStore } from 'react';

import { isInBackground, subscribeToAppState } from '../services/appState';

export function useIsForeground(): boolean {
  return !useSyncExternalStore(subscribeToAppState, isInBackground);
}
