import fc from 'fast-check';

import { calculateDistanceMeters, parseCoordinates } from '..';
import geodesy from './geodesy.json';

function expectPosition(text, lat, lng) {
  expect(parseCoordinates(text)).toEqual({
    lat: expect.closeTo(lat, 5),
    lng: expect.closeTo(lng, 5),
  });
}

describe('latitude and longitude', () => {
  it.each([
    '49.6, 14.2',
    '49.6 14.2',
    '49.6,14.2',
    '49,6 14,2',
    '49,6, 14,2',
    '49,6;14,2',
    ' (49.6,\u00a014.2)\n',
    '49.6° 14.2°',
    '\u200E49.6, \u200E14.2',
    'geo:49.6,14.2',
    'Lat: 49.6 Lon: 14.2',
    'Latitude 49.6, Longitude 14.2',
    '49.6 / 14.2',
    '49.6, 14.2.',
    '+49.6 +14.2',
    '49.6N, 14.2E',
    '49.6° n 14.2° e',
    '14.2E 49.6N',
    `49°36'00"N 14°12'00"E`,
    '49°36′00″N 14°12′00″E',
    '49°36’00,0”N 14°12’00,0”E',
    '49 36 00 N 14 12 00 E',
    "49°36', 14°12'",
    'N 49° 36.000 E 014° 12.000',
  ])('should read %j as 49.6, 14.2', (text) => {
    expectPosition(text, 49.6, 14.2);
  });

  it.each(['-0.5, -14.2', '−0,5 −14,2', '0.5S 14.2W', "-0°30' -14°12'", 'S 0 30, W 14 12'])(
    'should read %j as -0.5, -14.2',
    (text) => {
      expectPosition(text, -0.5, -14.2);
    }
  );

  it.each([
    ['', 'empty text'],
    ['Springfield', 'a place name'],
    ['49.6', 'one number'],
    ['49,14', 'one number with a decimal comma'],
    ['49,6,14', 'an ambiguous comma'],
    ['49.6 14.2 300', 'three numbers'],
    ['49.6, 14.2 30', 'minutes after fractional degrees'],
    ['91, 14', 'a latitude above 90'],
    ['49, 181', 'a longitude above 180'],
    ["49°60'N 14°12'E", '60 minutes'],
    ['Lon: 14.2 Lat: 49.6', 'labelled in reverse order'],
    ['49.6N 14.2S', 'two latitudes'],
    ['49.6E 14.2W', 'two longitudes'],
    ['-49.6S 14.2E', 'both a sign and a hemisphere'],
  ])('should reject %j, which is %s', (text) => {
    expect(parseCoordinates(text)).toBeNull();
  });
});

describe('MGRS', () => {
  it.each(['33U VQ 42192 94465', '33uvq4219294465', ' 33 u vq  4219294465 '])(
    'should read %j',
    (text) => {
      expectPosition(text, 49.599998, 14.200002);
    }
  );

  it('should return the center of a 100 m square', () => {
    expectPosition('33U VQ 421 944', 49.599854, 14.199416);
  });

  it('should accept a zone without its leading zero', () => {
    expect(parseCoordinates('4QFJ1841756542')).toEqual({
      lat: expect.closeTo(21.3069, 4),
      lng: expect.closeTo(-157.8583, 4),
    });
  });

  it.each(geodesy.mgrs.filter(({ lat }) => lat > -72 && lat < 84))(
    'should read $mgrs within 1 m of $lat, $lng',
    ({ mgrs, ...expected }) => {
      expect(calculateDistanceMeters(parseCoordinates(mgrs), expected)).toBeLessThan(1);
    }
  );

  it.each([
    ['33UVQ42x9394465', 'a letter among the digits'],
    ['33TVQ4219394465', 'a square outside the band'],
    ['33CVQ4219394465', 'the Antarctic band C'],
    ['33UAQ4219394465', 'a square outside the zone'],
    ['33UVQ42194', 'an odd number of digits'],
    ['33U VQ 4219 294465', 'groups of different lengths'],
    ['61UVQ4219394465', 'zone 61'],
    ['33UVW4219394465', 'an invalid row letter'],
  ])('should reject %j, which has %s', (text) => {
    expect(parseCoordinates(text)).toBeNull();
  });

  it('should never throw on text shaped like a reference', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^\d{1,2}[A-Z]{3}(\d\d){2,5}$/), (text) => {
        expect(() => parseCoordinates(text)).not.toThrow();
      }),
      { seed: 1, numRuns: 5000 }
    );
  });
});
