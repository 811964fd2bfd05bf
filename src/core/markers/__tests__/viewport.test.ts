import { calculateZoomToInclude, filterOnScreen } from '..';
import { buildPosition } from './buildPosition';

const VIEWPORT = { center: { lat: 0, lng: 0 }, zoom: 17, width: 400, height: 800 };

describe('filterOnScreen', () => {
  it.each([
    [0, 0],
    [319, 0],
    [0, -519],
  ])('should keep an item at %d, %d', (x, y) => {
    expect(filterOnScreen([buildPosition(x, y)], VIEWPORT)).toHaveLength(1);
  });

  it.each([
    [321, 0],
    [-321, 0],
    [0, 521],
    [0, -521],
  ])('should drop an item at %d, %d', (x, y) => {
    expect(filterOnScreen([buildPosition(x, y)], VIEWPORT)).toEqual([]);
  });

  it('should keep a nearby item across the antimeridian', () => {
    const viewport = { ...VIEWPORT, center: { lat: -16.8, lng: 179.9999 } };

    expect(filterOnScreen([{ lat: -16.8, lng: -179.9999 }], viewport)).toHaveLength(1);
  });
});

describe('calculateZoomToInclude', () => {
  it('should not zoom in on a nearby position', () => {
    expect(calculateZoomToInclude(VIEWPORT, buildPosition(30, 0))).toBe(17);
  });

  it('should zoom out until the position is 120 points from the center', () => {
    expect(calculateZoomToInclude(VIEWPORT, buildPosition(480, 0))).toBeCloseTo(15);
  });

  it('should zoom out further in a short viewport', () => {
    expect(calculateZoomToInclude({ ...VIEWPORT, height: 360 }, buildPosition(480, 0))).toBeCloseTo(
      14
    );
  });
});
