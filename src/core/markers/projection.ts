/** Web Mercator, the projection of Google Maps. */

import { convertToDegrees, convertToRadians, type Position } from '../geo';

const WORLD_SIZE_AT_ZOOM_0 = 256;

/** Screen points; `y` grows southwards. */
export interface Point {
  x: number;
  y: number;
}

function calculatePointsPerRadian(zoom: number): number {
  return (WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom) / (2 * Math.PI);
}

/** Returns the offset of `position` from 0° N 0° E at `zoom`. */
export function projectPosition({ lat, lng }: Position, zoom: number): Point {
  const pointsPerRadian = calculatePointsPerRadian(zoom);
  return {
    x: pointsPerRadian * convertToRadians(lng),
    y: -pointsPerRadian * Math.asinh(Math.tan(convertToRadians(lat))),
  };
}

/** The inverse of `projectPosition`. The longitude is not normalized. */
export function unprojectPoint({ x, y }: Point, zoom: number): Position {
  const pointsPerRadian = calculatePointsPerRadian(zoom);
  return {
    lat: convertToDegrees(Math.atan(Math.sinh(-y / pointsPerRadian))),
    lng: convertToDegrees(x / pointsPerRadian),
  };
}

export function measureDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}
