/** Runs the location task while the player is in an operation with "Share with screen off" on. */

import { useEffect } from 'react';

import { useServices } from '../../state/ServicesContext';
import { useSettingsStore } from '../../state/settingsStore';
import { useSharingLeaseStore } from '../../state/sharingLeaseStore';
import { startBackgroundSharing, stopBackgroundSharing } from '../../state/sharingLifecycle';
import { useCurrentLocationAccess } from '../useLocationAccess';

export function useBackgroundSharing(operationId: string | null, isForeground: boolean): void {
  const { locationTask } = useServices().device;
  const access = useCurrentLocationAccess();
  const isEnabled = useSettingsStore((settings) => settings.isBackgroundSharingEnabled);
  const grantLease = useSharingLeaseStore((state) => state.grantLease);

  useEffect(() => {
    if (access === null) return;
    if (!isEnabled || operationId === null || access !== 'granted') {
      void stopBackgroundSharing(locationTask);
    } else if (isForeground) {
      void startBackgroundSharing(locationTask);
      // The lease counts from the moment that the app leaves the foreground.
      return () => void grantLease();
    }
  }, [locationTask, access, isEnabled, operationId, isForeground, grantLease]);

  // Closing the app on Android unmounts it, while the process and the task may keep running.
  useEffect(() => {
    return () => void stopBackgroundSharing(locationTask);
  }, [locationTask]);
}
