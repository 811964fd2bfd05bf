/** The organiser's field map, laid on the ground. Opacity and rotation rely on `patches/`. */

import type { JSX } from 'react';

import {
  calculateOverlayBounds,
  calculateOverlayCorners,
  type OverlayGeometry,
} from '../../core/overlay';
import { useServices } from '../../state/ServicesContext';
import { colors } from '../../styles';
import { convertToLatLng } from './coordinates';

export interface FieldOverlayProps {
  /** A local file: the map drops request headers, so it cannot fetch a members-only image. */
  imageUri: string;
  overlay: OverlayGeometry & { opacity: number };
  hasOutline?: boolean;
}

export function FieldOverlay({
  imageUri,
  overlay,
  hasOutline = false,
}: FieldOverlayProps): JSX.Element {
  const { Overlay, Polyline } = useServices().device.map;
  const { north, east, south, west } = calculateOverlayBounds(overlay);
  const corners = calculateOverlayCorners(overlay).map(convertToLatLng);
  return (
    <>
      <Overlay
        // Android never cancels an image load, so an older image could replace a newer one.
        key={imageUri}
        image={{ uri: imageUri }}
        // Android throws unless the north-east corner comes first.
        bounds={[
          [north, east],
          [south, west],
        ]}
        opacity={overlay.opacity}
        bearing={overlay.rotationDeg}
      />
      {hasOutline && (
        <Polyline
          coordinates={[...corners, ...corners.slice(0, 1)]}
          strokeColor={colors.target}
          strokeWidth={2}
        />
      )}
    </>
  );
}
