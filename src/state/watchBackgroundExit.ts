import { UNSENT_SOS_NOTIFICATION } from '../core/notifications';
import { isInBackground } from '../services/appState';
import type { DeviceServices } from '../services/device/types';
import { deleteSessionData } from './deleteSessionData';
import { useLiveOperationStore } from './liveOperationStore';
import { useSessionStore } from './sessionStore';

/**
 * Handles a session that the server closes while the app is in the background, where no screen
 * can tell the player and no hook may be mounted to delete the session's data.
 */
export function watchBackgroundExit(device: DeviceServices): void {
  useSessionStore.subscribe(({ exitNotice }, previousState) => {
    const isNewExit = exitNotice !== null && previousState.exitNotice === null;
    if (!isNewExit || !isInBackground()) return;

    if (exitNotice.hasUnsentSos) {
      void device.notifications.showNotification(UNSENT_SOS_NOTIFICATION);
    }
    useLiveOperationStore.getState().clearOperation();
    deleteSessionData(device);
  });
}
