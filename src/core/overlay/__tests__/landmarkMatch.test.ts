import {
  addMatchPixel,
  addMatchPosition,
  EMPTY_MATCH,
  removeLastMatchPoint,
} from '../landmarkMatch';

const IMAGE_SIZE = { imageWidthPx: 1000, imageHeightPx: 1000 };
const LEFT = { x: 0, y: 500 };
const RIGHT = { x: 1000, y: 500 };
const ORIGIN = { lat: 0, lng: 0 };
const AFTER_FIRST_LANDMARK = { pixels: [LEFT], positions: [ORIGIN] };
const BEFORE_LAST_POINT = { pixels: [LEFT, RIGHT], positions: [ORIGIN] };

describe('addMatchPixel', () => {
  it('should refuse a second pixel near the first', () => {
    expect(addMatchPixel(AFTER_FIRST_LANDMARK, IMAGE_SIZE, { x: 20, y: 500 })).toEqual({
      ...AFTER_FIRST_LANDMARK,
      error: 'pixelsTooClose',
    });
  });

  it('should clear the error when it accepts a pixel', () => {
    const match = { ...AFTER_FIRST_LANDMARK, error: 'pixelsTooClose' };

    expect(addMatchPixel(match, IMAGE_SIZE, RIGHT)).toEqual(BEFORE_LAST_POINT);
  });
});

describe('addMatchPosition', () => {
  it('should yield the placement at the last point', () => {
    const { placement } = addMatchPosition(BEFORE_LAST_POINT, IMAGE_SIZE, { lat: -0.01, lng: 0 });

    expect(placement).toMatchObject({ widthMeters: expect.closeTo(1113.2), rotationDeg: 90 });
  });

  it('should keep the earlier points when it refuses the last', () => {
    expect(addMatchPosition(BEFORE_LAST_POINT, IMAGE_SIZE, ORIGIN)).toEqual({
      ...BEFORE_LAST_POINT,
      error: 'positionsTooClose',
    });
  });
});

describe('removeLastMatchPoint', () => {
  it.each([
    ['the second pixel', BEFORE_LAST_POINT, AFTER_FIRST_LANDMARK],
    ['the first position', AFTER_FIRST_LANDMARK, { pixels: [LEFT], positions: [] }],
  ])('should remove %s', (_, match, expected) => {
    expect(removeLastMatchPoint(match)).toEqual(expected);
  });

  it('should return null before the first point', () => {
    expect(removeLastMatchPoint(EMPTY_MATCH)).toBeNull();
  });
});
