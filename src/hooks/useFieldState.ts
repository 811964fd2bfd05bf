/** Everything that the Field Map displays. */

import type { Position } from '../core/geo';
import type { LinkStatus, LocationFix } from '../core/location';
import type { Alert, Operation, Player, SharedMarker } from '../services/api/schema.generated';
import { useLocationStore } from '../state/locationStore';
import { useSessionStore } from '../state/sessionStore';
import { useSosAlerts } from './useAlerts';
import { useLinkStatus } from './useLinkStatus';
import { useLiveOperation, useMarkerPlayers, useOwnPlayer } from './useLiveOperation';
import { useOverlayImage, type OverlayImageState } from './useOverlayImage';
import { useOwnFix } from './useOwnFix';
import { useServerNow } from './useServerNow';
import { useSharedMarkers } from './useSharedMarkers';

export interface FieldState {
  /** Null, like `ownPlayer`, until the operation has loaded. */
  operation: Operation | null;
  overlayImage: OverlayImageState;
  ownPlayer: Player | null;
  ownFix: LocationFix | null;
  /** False when `ownFix` is only the last known position. */
  isFixCurrent: boolean;
  otherPlayers: readonly (Player & Position)[];
  sharedMarkers: readonly SharedMarker[];
  sosAlerts: readonly Alert[];
  target: Position | null;
  linkStatus: LinkStatus;
  nowMs: number;
}

export function useFieldState(): FieldState {
  const operation = useLiveOperation();
  const nowMs = useServerNow();
  return {
    operation,
    overlayImage: useOverlayImage(operation?.overlay ?? null),
    ownPlayer: useOwnPlayer(),
    ownFix: useOwnFix(),
    isFixCurrent: useLocationStore((state) => state.gpsStatus === 'tracking'),
    otherPlayers: useMarkerPlayers(),
    sharedMarkers: useSharedMarkers(nowMs),
    sosAlerts: useSosAlerts(),
    target: useSessionStore((state) => state.session?.target ?? null),
    linkStatus: useLinkStatus(),
    nowMs,
  };
}
