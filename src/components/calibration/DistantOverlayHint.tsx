/** Explains where the overlay is once the camera has left it, for example after Jump to place. */

import type { JSX } from 'react';

import { calculateDistanceMeters, formatDistance, type Position } from '../../core/geo';
import { getOverlayCenter, type OverlayPlacement } from '../../core/overlay';
import { MapHint } from '../field';

const MIN_DISTANCE_IN_OVERLAY_WIDTHS = 1.5;

export interface DistantOverlayHintProps {
  overlay: OverlayPlacement;
  cameraCenter: Position;
}

export function DistantOverlayHint({
  overlay,
  cameraCenter,
}: DistantOverlayHintProps): JSX.Element | null {
  const distanceMeters = calculateDistanceMeters(cameraCenter, getOverlayCenter(overlay));
  if (distanceMeters < overlay.widthMeters * MIN_DISTANCE_IN_OVERLAY_WIDTHS) return null;
  return (
    <MapHint
      icon="layers-outline"
      message={`Your image is ${formatDistance(distanceMeters)} away. In Align, Center on map brings it here.`}
    />
  );
}
