/** Bearings, measured clockwise from true north. */
import { convertToDegrees, convertToRadians, normalizeDegrees } from './angles';
import type { Position } from './position';

/** Returns the initial bearing of the great circle from `from` to `to`, in [0, 360). */
export function calculateBearingDegrees(from: Position, to: Position): number {
  const fromLat = convertToRadians(from.lat);
  const toLat = convertToRadians(to.lat);
  const lngDelta = convertToRadians(to.lng - from.lng);
  const east = Math.sin(lngDelta) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lngDelta);
  return normalizeDegrees(convertToDegrees(Math.atan2(east, north)));
}
