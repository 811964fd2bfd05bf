/** Web Mercator, the projection of Google Maps. */

import { convertToRadians, type Position } from '../geo';

const WORLD_SIZE_AT_ZOOM_0 = 256;

/** Screen points; `y` grows southwards. */
export interface Point {
  x: number;
  y: number;
}

/** Returns the offset of `position` from 0° N 0° E at `zoom`. */
export function projectPosition({ lat, lng }: Position, zoom: number): Point {
  const pointsPerRadian = (WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom) / (2 * Math.PI);
  return {
    x: pointsPerRadian * convertToRadians(lng),
    y: -pointsPerRadian * Math.asinh(Math.tan(convertToRadians(lat))),
  };
}

export function measureDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}
