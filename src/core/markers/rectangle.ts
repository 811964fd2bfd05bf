/** Axis-aligned areas on the screen. */

import type { Point } from './projection';

/** `x` and `y` are the center. */
export interface Rectangle extends Point {
  width: number;
  height: number;
}

export function createSquare({ x, y }: Point, size: number): Rectangle {
  return { x, y, width: size, height: size };
}

export function areOverlapping(first: Rectangle, second: Rectangle): boolean {
  return (
    2 * Math.abs(first.x - second.x) < first.width + second.width &&
    2 * Math.abs(first.y - second.y) < first.height + second.height
  );
}
