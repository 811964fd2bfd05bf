/** The one entry for the server's list of alerts, from the socket or from a background response. */

import { AppState } from 'react-native';

import { buildAlertNotification } from '../core/notifications';
import type { Alert, OpenAlerts } from '../services/api/schema.generated';
import type { NotificationService } from '../services/device/types';
import { playAlertVibration } from '../services/haptics';
import { useAlertStore } from './alertStore';
import { useLiveOperationStore } from './liveOperationStore';
import { useSosOutboxStore } from './sosOutboxStore';

async function notifyOnce(notifications: NotificationService, alert: Alert): Promise<void> {
  const { shownNotificationIds, recordNotification } = useAlertStore.getState();
  const notification = buildAlertNotification(
    alert,
    useLiveOperationStore.getState().ownPlayerNumber
  );
  if (notification === null || shownNotificationIds.includes(notification.id)) {
    return;
  }
  recordNotification(notification.id);
  playAlertVibration(alert.kind);
  if (AppState.currentState === 'background') {
    await notifications.showNotification(notification);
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

  // A notification that the system refuses must not keep the others from showing.
  await Promise.allSettled(openAlerts.alerts.map((alert) => notifyOnce(notifications, alert)));
}
