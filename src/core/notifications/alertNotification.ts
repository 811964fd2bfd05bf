/** What a locked phone shows for an alert. */

import { isPositionOutdated } from '../alerts';
import { formatMgrs } from '../geo';

interface NotifiableAlert {
  id: string;
  kind: 'sos' | 'announcement';
  senderPlayerNumber: number;
  senderCallsign: string;
  message: string | null;
  lat: number | null;
  lng: number | null;
  positionReceivedAt: string | null;
  createdAt: string;
  acknowledgedCallsigns: readonly string[];
}

export interface LocalNotification {
  /** Stays the same for as long as the player must not be notified again. */
  id: string;
  title: string;
  body: string;
}

export const UNSENT_SOS_NOTIFICATION: LocalNotification = {
  id: 'unsentSos',
  title: 'Your SOS was not sent',
  body: 'You are no longer in the operation. If you need help, call emergency services.',
};

function describeSosPosition({ lat, lng, positionReceivedAt, createdAt }: NotifiableAlert): string {
  if (lat === null || lng === null) {
    return 'Needs help. Position unknown.';
  }
  const mgrs = formatMgrs({ lat, lng });
  const isLastKnown = isPositionOutdated({ createdAt, positionReceivedAt });
  return isLastKnown ? `Needs help. Last seen at ${mgrs}.` : `Needs help at ${mgrs}.`;
}

/** The player's own alert yields a notification only once someone has acknowledged it. */
export function buildAlertNotification(
  alert: NotifiableAlert,
  ownPlayerNumber: number | null
): LocalNotification | null {
  const { id, senderCallsign, acknowledgedCallsigns } = alert;
  if (alert.senderPlayerNumber === ownPlayerNumber) {
    const body = `Seen by ${acknowledgedCallsigns.join(', ')}.`;
    return acknowledgedCallsigns.length > 0
      ? { id: `${id}:acknowledged`, title: 'Your SOS was acknowledged', body }
      : null;
  }
  return alert.kind === 'sos'
    ? { id, title: `SOS from ${senderCallsign}`, body: describeSosPosition(alert) }
    : { id, title: `Announcement from ${senderCallsign}`, body: alert.message ?? '' };
}
