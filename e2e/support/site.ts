/** Names and positions on the fictional site that the aerial image shows. */
import { DEFAULT_GPS_STATE } from '../../dev/browser/gpsState';
import type { UnitPath } from '../../dev/simulator/operationPlan';
import type { Position } from '../../src/core/geo';

export const BLUE_ALPHA: UnitPath = { force: 'BLUE FORCE', unit: 'Alpha' };
export const BLUE_BETA: UnitPath = { force: 'BLUE FORCE', unit: 'Beta' };
export const RED_ALPHA: UnitPath = { force: 'RED FORCE', unit: 'Alpha' };
export const RED_BETA: UnitPath = { force: 'RED FORCE', unit: 'Beta' };

const METERS_PER_DEGREE = 111_195;

/** Returns the position at the given distances from where a device's GPS starts. */
export function offsetPosition(northMeters: number, eastMeters: number): Position {
  const { lat, lng } = DEFAULT_GPS_STATE;
  return {
    lat: lat + northMeters / METERS_PER_DEGREE,
    lng: lng + eastMeters / (METERS_PER_DEGREE * Math.cos((lat * Math.PI) / 180)),
  };
}
