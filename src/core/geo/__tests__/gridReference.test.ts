import fc from 'fast-check';

import { calculateDistanceMeters } from '../distance';
import { parseGridReference } from '../gridReference';
import { formatMgrs } from '../mgrs';

/** 33U VQ 42192 94465 */
const OWN_POSITION = { lat: 49.6, lng: 14.2 };

describe('parseGridReference', () => {
  it.each([
    ['33U VQ 42274 94586', '33U VQ 42274 94586', '', 1],
    ['33uvq4227494586', '33U VQ 42274 94586', '', 1],
    ['vq 42274 94586', '33U VQ 42274 94586', '33U', 1],
    ['42274 94586', '33U VQ 42274 94586', '33U VQ', 1],
  ])('should read %j as %s', (text, expected, assumedPrefix, precisionMeters) => {
    const { position, ...target } = parseGridReference(text, OWN_POSITION).target;

    expect(formatMgrs(position)).toBe(expected);
    expect(target).toEqual({ assumedPrefix, precisionMeters });
  });

  it.each(['421 944', '421944', ' 421, 944 ', '421-944', '4 2 1 9 4 4', '４２１９４４'])(
    'should read %j as the center of a 100 m square',
    (text) => {
      expect(parseGridReference(text, OWN_POSITION).target).toEqual({
        position: { lat: expect.closeTo(49.599854, 5), lng: expect.closeTo(14.199416, 5) },
        precisionMeters: 100,
        assumedPrefix: '33U VQ',
      });
    }
  );

  it('should assume the adjacent square when the target is across its edge', () => {
    const westOfEdge = { lat: 49.6, lng: 14.999 };

    expect(parseGridReference('002 941', westOfEdge).target.assumedPrefix).toBe('33U WQ');
  });

  it('should find any unambiguous nearby target from its digits, across a zone edge too', () => {
    const offsets = fc.integer({ min: -3000, max: 3000 }).map((value) => value / 100_000);
    const zoneEdges = fc.integer({ min: -29, max: 29 }).map((zoneIndex) => zoneIndex * 6);
    fc.assert(
      fc.property(
        fc.integer({ min: -55, max: 55 }),
        zoneEdges,
        offsets,
        offsets,
        (lat, lng, latOffset, lngOffset) => {
          const expected = { lat: lat + latOffset, lng: lng + lngOffset };

          const { target, error } = parseGridReference(formatMgrs(expected).slice(7), { lat, lng });
          fc.pre(!error?.startsWith('That fits two places'));

          expect(calculateDistanceMeters(target.position, expected)).toBeLessThan(2);
        }
      ),
      { seed: 1, numRuns: 300 }
    );
  });

  it('should ask for the square when the digits fit a nearby place in each of two zones', () => {
    expect(parseGridReference('000 683', { lat: 25, lng: -0.001 })).toEqual({
      error: 'That fits two places. Start with 30R ZN or 31R BH.',
    });
  });

  it('should read a full reference without an own position', () => {
    expect(parseGridReference('33U VQ 421 944', null).target.precisionMeters).toBe(100);
  });

  it('should ask for the zone and square without an own position', () => {
    expect(parseGridReference('421 944', null)).toEqual({
      error: 'Without GPS, start with the zone and square, like 33U VQ.',
    });
  });

  it.each([
    ['', 'Type a reference like 421 944 or 33U VQ 42192 94465.'],
    ['33UVQ42x9394465', 'Type a reference like 421 944 or 33U VQ 42192 94465.'],
    ['49.60 14.20', 'Type a reference like 421 944 or 33U VQ 42192 94465.'],
    ['49,60 14,20', 'Type a reference like 421 944 or 33U VQ 42192 94465.'],
    ['421 94', 'Use 4, 6, 8 or 10 digits. This has 5.'],
    ['4219 44', 'Easting and northing need the same number of digits.'],
    ['33CVQ4219394465', 'That point is not in 33C VQ. Check the zone and letters.'],
    ['AB 421 944', 'That square is not near you. Start with its zone, like 33U.'],
  ])('should reject %j with its cause', (text, error) => {
    expect(parseGridReference(text, OWN_POSITION)).toEqual({ error });
  });
});
