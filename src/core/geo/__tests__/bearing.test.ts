import { calculateBearingDegrees, formatBearing } from '..';
import { distanceCases } from './geodesyCases';

describe('calculateBearingDegrees', () => {
  it.each(distanceCases)(
    'should return $bearingDeg from $from to $to',
    ({ from, to, bearingDeg }) => {
      expect(calculateBearingDegrees(from, to)).toBeCloseTo(bearingDeg, 1);
    }
  );
});

describe('formatBearing', () => {
  it.each([
    [0, '000° N'],
    [22.4, '022° N'],
    [40, '040° NE'],
    [277.39, '277° W'],
    [337.4, '337° NW'],
    [359.6, '000° N'],
  ])('should format %d as %s', (degrees, expected) => {
    expect(formatBearing(degrees)).toBe(expected);
  });
});
