/** Military Grid Reference System references at 1 m precision. */
import { forward } from 'mgrs';

import type { Position } from './position';

const MIN_GRID_LATITUDE = -80;
const MAX_GRID_LATITUDE = 84;
const COMPACT_REFERENCE_LENGTH = 15;

/** Returns a reference such as "04Q FJ 18417 56542", or "N/A" in the polar regions. */
export function formatMgrs({ lat, lng }: Position): string {
  if (lat < MIN_GRID_LATITUDE || lat > MAX_GRID_LATITUDE) {
    return 'N/A';
  }
  return forward([lng, lat])
    .padStart(COMPACT_REFERENCE_LENGTH, '0')
    .replace(/^(.{3})(.{2})(.{5})(.{5})$/, '$1 $2 $3 $4');
}
