import * as Notifications from 'expo-notifications';

import { notificationService } from '../notificationService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 'high' },
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
  scheduleNotificationAsync: jest.fn(),
}));

describe('notificationService', () => {
  it('should report a refused permission', async () => {
    await expect(notificationService.requestPermission()).resolves.toBe(false);
  });

  it('should create a high-importance channel with the permission request', async () => {
    await notificationService.requestPermission();

    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
      'alerts',
      expect.objectContaining({ importance: 'high' })
    );
  });

  it('should notify on that channel with a sound', async () => {
    await notificationService.showNotification({ id: 'alert-1', title: 'SOS', body: 'Needs help' });

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'alert-1',
      content: { title: 'SOS', body: 'Needs help', sound: true },
      trigger: { channelId: 'alerts' },
    });
  });
});
