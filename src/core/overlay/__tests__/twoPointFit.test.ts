import fc from 'fast-check';

import site from '../../../../dev/fixtures/site.json';
import { calculateDistanceMeters } from '../../geo';
import { convertPixelToPosition } from '../geometry';
import { fitOverlayToLandmarks } from '../twoPointFit';

const IMAGE_SIZE = { imageWidthPx: 2048, imageHeightPx: 1536 };
const LANDMARKS = site.landmarks.map(({ name, lat, lng, pixels }) => ({
  name,
  position: { lat, lng },
  pixel: pixels['field-map-rotated.png'],
}));
const LANDMARK_PAIRS = LANDMARKS.flatMap((first) =>
  LANDMARKS.filter((second) => second !== first).map((second) => ({ first, second }))
);

function measureErrorMeters(placement, { pixel, position }) {
  return calculateDistanceMeters(
    convertPixelToPosition({ ...IMAGE_SIZE, ...placement }, pixel),
    position
  );
}

describe('fitOverlayToLandmarks', () => {
  it.each(LANDMARK_PAIRS)(
    'should put every landmark within 1 m from $first.name and $second.name',
    ({ first, second }) => {
      const { placement } = fitOverlayToLandmarks(IMAGE_SIZE, first, second);

      const errorsMeters = LANDMARKS.map((landmark) => measureErrorMeters(placement, landmark));
      expect(Math.max(...errorsMeters)).toBeLessThan(1);
    }
  );

  it('should recover any placement from two of its points', () => {
    const placements = fc.record({
      centerLat: fc.integer({ min: -70, max: 70 }),
      centerLng: fc.integer({ min: -179, max: 179 }),
      widthMeters: fc.integer({ min: 20, max: 19_999 }),
      rotationDeg: fc.integer({ min: 0, max: 359 }),
    });
    fc.assert(
      fc.property(placements, (expected) => {
        const [first, second, third] = [
          { x: 100, y: 200 },
          { x: 1900, y: 1400 },
          { x: 2048, y: 0 },
        ].map((pixel) => ({
          pixel,
          position: convertPixelToPosition({ ...IMAGE_SIZE, ...expected }, pixel),
        }));

        const { placement } = fitOverlayToLandmarks(IMAGE_SIZE, first, second);

        expect(measureErrorMeters(placement, third)).toBeLessThan(0.1);
      }),
      { seed: 1 }
    );
  });

  it.each([
    ['pixelsTooClose', { x: 160, y: 160 }, { lat: 49.601, lng: 14.2 }],
    ['positionsTooClose', { x: 900, y: 900 }, { lat: 49.6, lng: 14.2 }],
    ['positionsTooClose', { x: 300, y: 100 }, { lat: 49.60003, lng: 14.2 }],
    ['positionsTooFar', { x: 900, y: 900 }, { lat: 50, lng: 14.2 }],
  ])('should report %s for a second landmark at %j and %j', (error, pixel, position) => {
    const first = { pixel: { x: 100, y: 100 }, position: { lat: 49.6, lng: 14.2 } };

    expect(fitOverlayToLandmarks(IMAGE_SIZE, first, { pixel, position })).toEqual({ error });
  });
});
