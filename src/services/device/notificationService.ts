/** `NotificationService` on expo-notifications. It requests no push token. */

import * as Notifications from 'expo-notifications';

import type { NotificationService } from './types';

const CHANNEL_ID = 'alerts';

export const notificationService: NotificationService = {
  async requestPermission() {
    // Android needs a channel before it shows the prompt. On iOS this call does nothing.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'SOS and announcements',
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: true,
    });
    const { granted } = await Notifications.requestPermissionsAsync();
    return granted;
  },

  async showNotification({ id, title, body }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: { channelId: CHANNEL_ID },
    });
  },
};
