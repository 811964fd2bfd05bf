/** Finds the marker under a tap. Native marker taps cannot be used: on iOS they move the camera. */

import minBy from 'lodash/minBy';

import { measureDistance, type Point } from './projection';
import { areOverlapping, createSquare, type Rectangle } from './rectangle';

const TOUCH_RADIUS = 28;

export interface MarkerAreas {
  symbol: Point;
  label?: Rectangle;
}

/** Returns the marker whose label contains `point`, or else the nearest symbol within reach. */
export function findMarkerAt<TMarker extends MarkerAreas>(
  markers: readonly TMarker[],
  point: Point
): TMarker | undefined {
  const measureTapDistance = ({ symbol, label }: MarkerAreas): number => {
    // Android reports a marker tap at the marker's exact position, which must outrank a label.
    return label && areOverlapping(label, createSquare(point, 0))
      ? 1
      : measureDistance(symbol, point);
  };
  const nearestMarker = minBy(markers, measureTapDistance);
  return nearestMarker && measureTapDistance(nearestMarker) <= TOUCH_RADIUS
    ? nearestMarker
    : undefined;
}
