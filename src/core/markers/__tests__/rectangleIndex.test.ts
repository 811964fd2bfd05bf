import fc from 'fast-check';

import { areOverlapping } from '../rectangle';
import { createRectangleIndex } from '../rectangleIndex';

const coordinate = fc.integer({ min: -150, max: 150 });
const size = fc.integer({ min: 1, max: 100 });
const rectangle = fc.noBias(fc.record({ x: coordinate, y: coordinate, width: size, height: size }));

describe('createRectangleIndex', () => {
  it('should agree with a linear search', () => {
    fc.assert(
      fc.property(fc.array(rectangle), rectangle, (rectangles, area) => {
        expect(createRectangleIndex(rectangles).hasOverlap(area)).toBe(
          rectangles.some((other) => areOverlapping(other, area))
        );
      }),
      { seed: 1, numRuns: 500 }
    );
  });
});
