/** Combines the socket, the GPS and the server's echo into whether teammates see this player. */

/** `connecting` covers only the first attempt, so that opening the map shows no warning. */
export type ConnectionStatus = 'connecting' | 'joined' | 'offline';
export type GpsStatus = 'searching' | 'tracking' | 'lost';
export type LinkStatus = 'connecting' | 'waitingForGps' | 'live' | 'offline' | 'gpsLost';

export interface LinkState {
  connectionStatus: ConnectionStatus;
  isEchoOverdue: boolean;
  gpsStatus: GpsStatus;
  hasFix: boolean;
}

export function getLinkStatus(link: LinkState): LinkStatus {
  if (link.connectionStatus === 'offline' || link.isEchoOverdue) {
    return 'offline';
  }
  if (link.gpsStatus === 'lost' && link.hasFix) {
    return 'gpsLost';
  }
  if (link.connectionStatus === 'connecting') {
    return 'connecting';
  }
  return link.gpsStatus === 'tracking' ? 'live' : 'waitingForGps';
}

/** Whether the "Position not sent" banner shows. */
export function isLinkInterrupted(status: LinkStatus): boolean {
  return status === 'offline' || status === 'gpsLost';
}

/** Also true while connecting, when the markers still hold positions from before the background. */
export function areMarkersFrozen(status: LinkStatus): boolean {
  return status === 'connecting' || isLinkInterrupted(status);
}
