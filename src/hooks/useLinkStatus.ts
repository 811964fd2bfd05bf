import { getLinkStatus, type LinkStatus } from '../core/location';
import { useLiveOperationStore } from '../state/liveOperationStore';
import { useLocationStore } from '../state/locationStore';

/** Returns whether teammates are receiving this player's position, and if not, why. */
export function useLinkStatus(): LinkStatus {
  const connectionStatus = useLiveOperationStore((state) => state.connectionStatus);
  const isEchoOverdue = useLiveOperationStore((state) => state.isEchoOverdue);
  const gpsStatus = useLocationStore((state) => state.gpsStatus);
  const hasFix = useLocationStore((state) => state.fix !== null);
  return getLinkStatus({ connectionStatus, isEchoOverdue, gpsStatus, hasFix });
}
