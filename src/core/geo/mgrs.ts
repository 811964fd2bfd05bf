/** Military Grid Reference System references at 1 m precision. */
import { forward, inverse, toPoint } from 'mgrs';

import { normalizeLongitude } from './angles';
import type { Position } from './position';

const MIN_GRID_LATITUDE = -80;
const MAX_GRID_LATITUDE = 84;
/** About 1 m, which exceeds the error of the inverse projection. */
const EDGE_TOLERANCE_DEGREES = 1e-5;
const COMPACT_REFERENCE_LENGTH = 15;
/**
 * Captures zone, latitude band, 100 km square, and the digits in one or two groups. Band C holds
 * only Antarctica south of 72°S, so it is taken for a typing error.
 */
const REFERENCE_PATTERN =
  /^(0?[1-9]|[1-5]\d|60) ?([D-HJ-NP-X]) ?([A-HJ-NP-Z] ?[A-HJ-NP-V]) ?(\d+)(?: (\d+))?$/;

/** Returns a reference such as "04Q FJ 18417 56542", or "N/A" in the polar regions. */
export function formatMgrs({ lat, lng }: Position): string {
  if (lat < MIN_GRID_LATITUDE || lat > MAX_GRID_LATITUDE) {
    return 'N/A';
  }
  return forward([lng, lat])
    .padStart(COMPACT_REFERENCE_LENGTH, '0')
    .replace(/^(.{3})(.{2})(.{5})(.{5})$/, '$1 $2 $3 $4');
}

/** Returns the center of the square that a reference of 4, 6, 8 or 10 digits names, or null. */
export function parseMgrs(text: string): Position | null {
  const match = REFERENCE_PATTERN.exec(text.trim().replace(/\s+/g, ' ').toUpperCase());
  if (match === null) return null;
  const [reference, zone = '', band = '', , firstDigits = '', secondDigits = ''] = match;
  if (![4, 6, 8, 10].includes(firstDigits.length + secondDigits.length)) return null;
  if (secondDigits !== '' && secondDigits.length !== firstDigits.length) return null;
  // `toPoint` returns a position far away, not an error, for a square outside the zone or band.
  if (!touchesGridZone(reference, zone.padStart(2, '0') + band)) return null;

  const [lng, lat] = toPoint(reference);
  return { lat, lng: normalizeLongitude(lng) };
}

/** Tests every corner, because a square on the edge of a grid zone lies partly in the next one. */
function touchesGridZone(reference: string, gridZone: string): boolean {
  const [west, south, east, north] = inverse(reference);
  return [south - EDGE_TOLERANCE_DEGREES, north + EDGE_TOLERANCE_DEGREES].some((lat) =>
    [west, east].some((lng) =>
      formatMgrs({ lat, lng: normalizeLongitude(lng) }).startsWith(gridZone)
    )
  );
}
