/** Starts and stops the location task. Both platforms allow a start only in the foreground. */

import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { LocationTask } from '../../services/device/types';
import { showRetryToast } from '../../services/toasts';
import { stopBackgroundSharing } from '../../state/backgroundSharing';
import { useServices } from '../../state/ServicesContext';
import { useSettingsStore } from '../../state/settingsStore';
import { useSharingLeaseStore } from '../../state/sharingLeaseStore';
import { useCurrentLocationAccess } from '../useLocationAccess';

function startTaskIfLeased(locationTask: LocationTask): void {
  // Retry may be pressed after sharing has been stopped.
  if (useSharingLeaseStore.getState().lease === null) return;
  locationTask.startTask().catch(() => {
    // A system prompt sends an Android app to the background, and its return starts the task.
    if (AppState.currentState === 'background') return;
    showRetryToast("Couldn't start sharing with the screen off.", () =>
      startTaskIfLeased(locationTask)
    );
  });
}

export function useBackgroundSharing(operationId: string | null, isForeground: boolean): void {
  const { device } = useServices();
  const access = useCurrentLocationAccess();
  const isEnabled = useSettingsStore((settings) => settings.isBackgroundSharingEnabled);
  const grantLease = useSharingLeaseStore((state) => state.grantLease);

  useEffect(() => {
    if (access === null) return;
    if (!isEnabled || operationId === null || access !== 'granted') {
      void stopBackgroundSharing(device);
    } else if (isForeground) {
      grantLease();
      startTaskIfLeased(device.locationTask);
      // The lease counts from the moment that the app leaves the foreground.
      return () => void grantLease();
    }
  }, [device, access, isEnabled, operationId, isForeground, grantLease]);

  // Closing the app on Android unmounts it, while the process and the task may live on.
  useEffect(() => () => void stopBackgroundSharing(device), [device]);
}
