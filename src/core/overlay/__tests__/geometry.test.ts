import { calculateOverlayBounds, calculateOverlayCorners, isOverlayWithinMap } from '../geometry';

const GEOMETRY = {
  centerLat: 60,
  centerLng: 10,
  widthMeters: 2226.4,
  rotationDeg: 0,
  imageWidthPx: 2000,
  imageHeightPx: 1000,
};

describe('calculateOverlayBounds', () => {
  it('should scale the height by the aspect ratio and the longitude by the latitude', () => {
    expect(calculateOverlayBounds(GEOMETRY)).toEqual({
      north: expect.closeTo(60.005, 9),
      south: expect.closeTo(59.995, 9),
      east: expect.closeTo(10.02, 9),
      west: expect.closeTo(9.98, 9),
    });
  });
});

describe('calculateOverlayCorners', () => {
  it('should put the top left corner in the north-east after a quarter turn clockwise', () => {
    const [topLeft] = calculateOverlayCorners({ ...GEOMETRY, rotationDeg: 90 });

    expect(topLeft).toEqual({ lat: expect.closeTo(60.01, 9), lng: expect.closeTo(10.01, 9) });
  });
});

describe('isOverlayWithinMap', () => {
  it.each([
    [{ centerLng: 179.97 }, true],
    [{ centerLng: 179.99 }, false],
    [{ centerLng: -179.99 }, false],
    [{ centerLat: 84.999 }, false],
    [{ centerLat: -84.999 }, false],
  ])('should judge the center %j as %j', (center, expected) => {
    expect(isOverlayWithinMap({ ...GEOMETRY, ...center })).toBe(expected);
  });
});
