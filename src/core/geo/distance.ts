/** Great-circle distance by the haversine formula, and its display form. */
import { convertToRadians } from './angles';
import type { Position } from './position';

const EARTH_RADIUS_METERS = 6_371_000;

export function calculateDistanceMeters(from: Position, to: Position): number {
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  // Rounding error can push the value above 1 for antipodal positions, where asin returns NaN.
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

/** Returns "256 m" or "1.50 km". Rounding precedes the choice of unit, so 999.6 is "1.00 km". */
export function formatDistance(meters: number): string {
  const wholeMeters = Math.round(meters);
  if (wholeMeters < 1000) {
    return `${wholeMeters} m`;
  }
  return `${(Math.round(meters / 10) / 100).toFixed(2)} km`;
}
