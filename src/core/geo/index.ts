export { convertToDegrees, convertToRadians, normalizeDegrees } from './angles';
export { calculateBearingDegrees, formatBearing } from './bearing';
export { parseSingleAngle } from './degrees';
export { calculateDistanceMeters, formatDistance } from './distance';
export { parseGridReference, type GridTarget } from './gridReference';
export { formatMgrs } from './mgrs';
export { parseCoordinates } from './parseCoordinates';
export type { Position } from './position';
export { formatRelativePosition } from './relativePosition';
