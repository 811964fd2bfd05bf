export { convertToRadians } from './angles';
export { calculateBearingDegrees } from './bearing';
export { calculateDistanceMeters, formatDistance } from './distance';
export { formatMgrs } from './mgrs';
export type { Position } from './position';
