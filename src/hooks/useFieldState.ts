/** Everything that the Field Map displays. */

import { useIsFocused } from '@react-navigation/native';

import type { Position } from '../core/geo';
import type { LinkStatus, LocationFix } from '../core/location';
import type { Operation, Player } from '../services/api/schema.generated';
import { useLocationStore } from '../state/locationStore';
import { useSessionStore } from '../state/sessionStore';
import { useHeading } from './useHeading';
import { useLinkStatus } from './useLinkStatus';
import { useLiveOperation, useMarkerPlayers, useOwnPlayer } from './useLiveOperation';
import { useOverlayImage, type OverlayImageState } from './useOverlayImage';
import { useOwnFix } from './useOwnFix';

export interface FieldState {
  /** Null, like `ownPlayer`, until the operation has loaded. */
  operation: Operation | null;
  overlayImage: OverlayImageState;
  ownPlayer: Player | null;
  ownFix: LocationFix | null;
  /** False when `ownFix` is only the last known position. */
  isFixCurrent: boolean;
  headingDegrees: number | null;
  otherPlayers: readonly (Player & Position)[];
  target: Position | null;
  linkStatus: LinkStatus;
}

export function useFieldState(): FieldState {
  const operation = useLiveOperation();
  return {
    operation,
    overlayImage: useOverlayImage(operation?.overlay ?? null),
    ownPlayer: useOwnPlayer(),
    ownFix: useOwnFix(),
    isFixCurrent: useLocationStore((state) => state.gpsStatus === 'tracking'),
    headingDegrees: useHeading(useIsFocused()),
    otherPlayers: useMarkerPlayers(),
    target: useSessionStore((state) => state.session?.target ?? null),
    linkStatus: useLinkStatus(),
  };
}
