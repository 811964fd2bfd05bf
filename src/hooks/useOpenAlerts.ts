/** What the alert bar shows. It has one caller, so the bar's copies in modals share this state. */

import type { Alert } from '../services/api/schema.generated';
import { useSessionStore } from '../state/sessionStore';
import { useAnnouncements, useSosAlerts, type Announcements } from './useAlerts';
import { useExpandedAlert, type ExpandedAlert } from './useExpandedAlert';
import { useOwnSos, type OwnSos } from './useOwnSos';
import { useSosClearedNotice, type SosClearedNotice } from './useSosClearedNotice';

export interface OpenAlerts extends Announcements, ExpandedAlert, SosClearedNotice {
  operationId: string;
  ownSos: OwnSos | null;
  /** Identifies `ownSos` in `expandedKey` and `toggleAlert`. Another SOS is identified by its id. */
  ownSosKey: string;
  cancelSos: () => void;
  /** Those of other players, newest first. */
  sosAlerts: Alert[];
}

/** Returns null while there is nothing to show. */
export function useOpenAlerts(): OpenAlerts | null {
  const operationId = useSessionStore((state) => state.session?.operationId);
  const { ownSos, cancelSos } = useOwnSos();
  const clearedNotice = useSosClearedNotice(ownSos, operationId !== undefined);
  const sosAlerts = [...useSosAlerts()].reverse();
  const { announcements, dismissAnnouncement } = useAnnouncements();

  const ownSosKey = ownSos?.status === 'received' ? ownSos.alert.id : 'unsent';
  const sosKeys = [...(ownSos ? [ownSosKey] : []), ...sosAlerts.map(({ id }) => id)];
  const expandedAlert = useExpandedAlert(sosKeys);

  const hasAlerts = sosKeys.length > 0 || clearedNotice.isSosCleared || announcements.length > 0;
  if (operationId === undefined || !hasAlerts) return null;
  return {
    operationId,
    ownSos,
    ownSosKey,
    cancelSos,
    sosAlerts,
    announcements,
    dismissAnnouncement,
    ...clearedNotice,
    ...expandedAlert,
  };
}
