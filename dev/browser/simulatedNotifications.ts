/** Keeps local notifications in localStorage, where the control panel and tests read them. */
import type { DeviceServices } from '../../src/services/device/types';
import { NOTIFICATIONS_STORAGE_KEY, readStoredObject, updateStoredObject } from './storedObject';

type Notifications = DeviceServices['notifications'];

export interface NotificationState {
  shownNotifications: Parameters<Notifications['showNotification']>[0][];
}

export function readNotificationState(): NotificationState {
  return readStoredObject<NotificationState>(NOTIFICATIONS_STORAGE_KEY, {
    shownNotifications: [],
  });
}

export const simulatedNotifications: Notifications = {
  requestPermission: async () => true,

  showNotification: async (notification) => {
    const shownNotifications = [...readNotificationState().shownNotifications, notification];
    updateStoredObject(NOTIFICATIONS_STORAGE_KEY, { shownNotifications });
  },
};
