/** Applies the server's list of alerts, whether from the socket or from a background response. */

import { buildAlertNotification } from '../core/notifications';
import type { Alert, OpenAlerts } from '../services/api/schema.generated';
import { isInBackground } from '../services/appState';
import type { NotificationService } from '../services/device/types';
import { playAlertVibration } from '../services/haptics';
import { useAlertStore } from './alertStore';
import { useLiveOperationStore } from './liveOperationStore';
import { useSosOutboxStore } from './sosOutboxStore';

async function notifyOfNewAlerts(
  notifications: NotificationService,
  alerts: Alert[]
): Promise<void> {
  const { shownNotificationIds, recordNotification } = useAlertStore.getState();
  const { ownPlayerNumber } = useLiveOperationStore.getState();
  const newNotifications = alerts.flatMap((alert) => {
    const notification = buildAlertNotification(alert, ownPlayerNumber);
    const isNew = notification !== null && !shownNotificationIds.includes(notification.id);
    return isNew ? { notification, kind: alert.kind } : [];
  });
  if (newNotifications.length === 0) {
    return;
  }

  newNotifications.forEach(({ notification }) => recordNotification(notification.id));
  playAlertVibration(newNotifications.some(({ kind }) => kind === 'sos') ? 'sos' : 'announcement');
  if (isInBackground()) {
    // A notification that the system refuses must not keep the others from showing.
    await Promise.allSettled(
      newNotifications.map(({ notification }) => notifications.showNotification(notification))
    );
  }
}

export async function receiveAlerts(
  notifications: NotificationService,
  openAlerts: OpenAlerts
): Promise<void> {
  useAlertStore.getState().replaceAlerts(openAlerts);

  // The list proves that the SOS is stored, also if the response to it was lost.
  const { unsentSos, confirmSos } = useSosOutboxStore.getState();
  if (unsentSos && openAlerts.alerts.some(({ id }) => id === unsentSos.alertId)) {
    confirmSos(unsentSos.alertId);
  }

  await notifyOfNewAlerts(notifications, openAlerts.alerts);
}
