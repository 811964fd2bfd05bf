/** The open alerts that this player has to be shown. `useOwnSos` covers the player's own SOS. */

import type { Alert } from '../services/api/schema.generated';
import { useAlertStore } from '../state/alertStore';
import { useLiveOperationStore } from '../state/liveOperationStore';
import { useServerNow } from './useServerNow';

export interface Announcements {
  /** Unexpired and undismissed, newest first. */
  announcements: Alert[];
  dismissAnnouncement: (alertId: string) => void;
}

/** Returns the open SOS calls of other players, oldest first. */
export function useSosAlerts(): Alert[] {
  const alerts = useAlertStore((state) => state.alerts);
  const ownPlayerNumber = useLiveOperationStore((state) => state.ownPlayerNumber);
  return alerts.filter(
    (alert) => alert.kind === 'sos' && alert.senderPlayerNumber !== ownPlayerNumber
  );
}

export function useAnnouncements(): Announcements {
  const alerts = useAlertStore((state) => state.alerts);
  const dismissedAlertIds = useAlertStore((state) => state.dismissedAlertIds);
  const dismissAnnouncement = useAlertStore((state) => state.dismissAlert);
  const serverNowMs = useServerNow();

  const announcements = alerts
    .filter(({ id, kind }) => kind === 'announcement' && !dismissedAlertIds.includes(id))
    .filter(({ expiresAt }) => expiresAt === null || Date.parse(expiresAt) > serverNowMs)
    .reverse();
  return { announcements, dismissAnnouncement };
}
