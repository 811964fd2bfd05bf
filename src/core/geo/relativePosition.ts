import { calculateBearingDegrees, formatCompassPoint } from './bearing';
import { calculateDistanceMeters, formatDistance } from './distance';
import type { Position } from './position';

/** Returns where `to` lies as seen from `from`, such as "61 m NW". */
export function formatRelativePosition(from: Position, to: Position): string {
  const distance = formatDistance(calculateDistanceMeters(from, to));
  return `${distance} ${formatCompassPoint(calculateBearingDegrees(from, to))}`;
}
