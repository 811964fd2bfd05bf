/** Buckets rectangles by screen row, so that an overlap query compares only nearby ones. */

import { areOverlapping, type Rectangle } from './rectangle';

const ROW_HEIGHT = 32;

export interface RectangleIndex {
  addRectangle: (rectangle: Rectangle) => void;
  hasOverlap: (area: Rectangle) => boolean;
}

function getFirstRow({ y, height }: Rectangle): number {
  return Math.floor((y - height / 2) / ROW_HEIGHT);
}

function getLastRow({ y, height }: Rectangle): number {
  return Math.floor((y + height / 2) / ROW_HEIGHT);
}

export function createRectangleIndex(initialRectangles: readonly Rectangle[]): RectangleIndex {
  const rectanglesByRow = new Map<number, Rectangle[]>();

  function addRectangle(rectangle: Rectangle): void {
    for (let row = getFirstRow(rectangle); row <= getLastRow(rectangle); row += 1) {
      const rectangles = rectanglesByRow.get(row) ?? [];
      rectangles.push(rectangle);
      rectanglesByRow.set(row, rectangles);
    }
  }

  function hasOverlap(area: Rectangle): boolean {
    for (let row = getFirstRow(area); row <= getLastRow(area); row += 1) {
      if (rectanglesByRow.get(row)?.some((rectangle) => areOverlapping(rectangle, area))) {
        return true;
      }
    }
    return false;
  }

  initialRectangles.forEach(addRectangle);
  return { addRectangle, hasOverlap };
}
