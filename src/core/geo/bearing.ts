/** Bearings, measured clockwise from true north. */
import { convertToDegrees, convertToRadians, normalizeDegrees } from './angles';
import type { Position } from './position';

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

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

/** Returns the nearest of the eight compass points, such as "NE". */
export function formatCompassPoint(degrees: number): string {
  return COMPASS_POINTS[Math.round(degrees / 45)] ?? 'N';
}

/** Returns three digits, as spoken on the radio, and the compass point: "040° NE". */
export function formatBearing(degrees: number): string {
  const digits = String(Math.round(degrees) % 360).padStart(3, '0');
  return `${digits}° ${formatCompassPoint(degrees)}`;
}
