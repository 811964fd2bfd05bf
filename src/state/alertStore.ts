/** The operation's open alerts. They are stored, so a restart without signal still shows an SOS. */

import isEqual from 'lodash/isEqual';
import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { applyAlertResponse, applyServerList, closeAlert, type AlertList } from '../core/alerts';
import type { Alert, OpenAlerts } from '../services/api/schema.generated';
import { createPersistOptions } from '../services/storage/persistOptions';

const alertSchema: z.ZodType<Alert> = z.object({
  id: z.string(),
  kind: z.enum(['sos', 'announcement']),
  senderPlayerNumber: z.number(),
  senderCallsign: z.string(),
  message: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  positionReceivedAt: z.string().nullable(),
  createdAt: z.string(),
  expiresAt: z.string().nullable(),
  acknowledgedPlayerNumbers: z.array(z.number()),
  acknowledgedCallsigns: z.array(z.string()),
});

const storedAlertsSchema = z.object({
  alerts: z.array(alertSchema),
  dismissedAlertIds: z.array(z.string()),
  shownNotificationIds: z.array(z.string()),
});

type StoredAlerts = z.infer<typeof storedAlertsSchema>;

interface AlertState extends StoredAlerts, AlertList<Alert> {
  replaceAlerts: (openAlerts: OpenAlerts) => void;
  upsertAlert: (alert: Alert) => void;
  removeAlert: (alertId: string) => void;
  dismissAlert: (alertId: string) => void;
  recordNotification: (notificationId: string) => void;
  clearAlerts: () => void;
}

export const useAlertStore = create<AlertState>()(
  persist(
    (set, get, store) => ({
      alerts: [],
      closedAlertIds: [],
      dismissedAlertIds: [],
      shownNotificationIds: [],

      replaceAlerts: ({ alerts, serverTime }) => {
        // Every background position returns the list, and each `set` writes to storage.
        if (!isEqual(alerts, get().alerts)) {
          set(applyServerList(get(), alerts, serverTime));
        }
      },
      upsertAlert: (alert) => set(applyAlertResponse(get(), alert)),
      removeAlert: (alertId) => set(closeAlert(get(), alertId)),
      dismissAlert: (alertId) => set({ dismissedAlertIds: [...get().dismissedAlertIds, alertId] }),
      recordNotification: (notificationId) =>
        set({ shownNotificationIds: [...get().shownNotificationIds, notificationId] }),
      clearAlerts: () => set(store.getInitialState()),
    }),
    createPersistOptions<AlertState, StoredAlerts>({
      key: 'squadgrid.alerts',
      version: 1,
      schema: storedAlertsSchema,
    })
  )
);
