export { convertToDegrees, convertToRadians, normalizeDegrees } from './angles';
export { calculateBearingDegrees } from './bearing';
export { calculateDistanceMeters, formatDistance } from './distance';
export { formatMgrs } from './mgrs';
export { parseCoordinates } from './parseCoordinates';
export type { Position } from './position';
