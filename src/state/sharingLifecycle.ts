/** "Share with screen off": starting it, stopping it, and whether it may continue. */

import { isLeaseValid } from '../core/location';
import { isInBackground } from '../services/appState';
import type { LocationTask } from '../services/device/types';
import { showRetryToast } from '../services/toasts';
import { selectOperationId, useSessionStore } from './sessionStore';
import { useSettingsStore } from './settingsStore';
import { useSharingLeaseStore } from './sharingLeaseStore';

/** Both platforms allow it only in the foreground. A failure is shown with Retry. */
export async function startBackgroundSharing(locationTask: LocationTask): Promise<void> {
  useSharingLeaseStore.getState().grantLease();
  try {
    await locationTask.startTask();
  } catch {
    // A system prompt sends an Android app to the background, and its return starts the task.
    if (isInBackground()) return;
    showRetryToast("Couldn't start sharing with the screen off.", () => {
      // Sharing may have been stopped while the toast was showing.
      if (getSharedOperationId() !== null) void startBackgroundSharing(locationTask);
    });
  }
}

export function stopBackgroundSharing(locationTask: LocationTask): Promise<void> {
  useSharingLeaseStore.getState().revokeLease();
  return locationTask.stopTask();
}

/** Returns the operation that may receive background positions, or null if sharing must stop. */
export function getSharedOperationId(): string | null {
  const { isBackgroundSharingEnabled } = useSettingsStore.getState();
  const { lease, isHeadless } = useSharingLeaseStore.getState();
  if (
    !isBackgroundSharingEnabled ||
    lease === null ||
    !isLeaseValid(lease, isHeadless, Date.now())
  ) {
    return null;
  }
  return selectOperationId(useSessionStore.getState());
}
