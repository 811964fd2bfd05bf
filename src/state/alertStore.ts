/** The operation's open alerts. They are stored, so a restart without signal still shows an SOS. */

import differenceBy from 'lodash/differenceBy';
import isEqual from 'lodash/isEqual';
import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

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
  /** Oldest first. Includes expired announcements, since no event announces an expiry. */
  alerts: z.array(alertSchema),
  dismissedAlertIds: z.array(z.string()),
  shownNotificationIds: z.array(z.string()),
});

type StoredAlerts = z.infer<typeof storedAlertsSchema>;

interface AlertState extends StoredAlerts {
  /** Keeps a late message from restoring an alert that this player has cleared. */
  clearedAlertIds: string[];
  /** Keeps a late response, but not a later list, from restoring an alert that a list omitted. */
  unlistedAlertIds: string[];
  replaceAlerts: (openAlerts: OpenAlerts) => void;
  upsertAlert: (alert: Alert) => void;
  removeAlert: (alertId: string) => void;
  dismissAlert: (alertId: string) => void;
  recordNotification: (notificationId: string) => void;
  clearAlerts: () => void;
}

export const useAlertStore = create<AlertState>()(
  persist(
    (set, get, store) => {
      function setAlerts(candidates: Alert[]): void {
        const alerts = candidates
          .filter(({ kind, expiresAt }) => kind !== 'sos' || expiresAt === null)
          .filter(({ id }) => !get().clearedAlertIds.includes(id));
        // Every background position returns the list, and each `set` writes to storage.
        if (!isEqual(alerts, get().alerts)) {
          const removedIds = differenceBy(get().alerts, alerts, 'id').map(({ id }) => id);
          set({ alerts, unlistedAlertIds: [...get().unlistedAlertIds, ...removedIds] });
        }
      }

      return {
        alerts: [],
        dismissedAlertIds: [],
        shownNotificationIds: [],
        clearedAlertIds: [],
        unlistedAlertIds: [],

        replaceAlerts: ({ alerts, serverTime }) => {
          // A response can overtake a list that was built before its alert existed.
          const newerAlerts = differenceBy(get().alerts, alerts, 'id').filter(
            ({ createdAt }) => Date.parse(createdAt) > Date.parse(serverTime)
          );
          setAlerts([...alerts, ...newerAlerts]);
        },
        upsertAlert: (alert) => {
          if (get().unlistedAlertIds.includes(alert.id)) return;
          const alertById = new Map([...get().alerts, alert].map((item) => [item.id, item]));
          setAlerts([...alertById.values()]);
        },
        removeAlert: (alertId) => {
          set({ clearedAlertIds: [...get().clearedAlertIds, alertId] });
          setAlerts(get().alerts);
        },
        dismissAlert: (alertId) =>
          set({ dismissedAlertIds: [...get().dismissedAlertIds, alertId] }),
        recordNotification: (notificationId) =>
          set({ shownNotificationIds: [...get().shownNotificationIds, notificationId] }),
        clearAlerts: () => set(store.getInitialState()),
      };
    },
    createPersistOptions<AlertState, StoredAlerts>({
      key: 'squadgrid.alerts',
      version: 1,
      schema: storedAlertsSchema,
    })
  )
);
