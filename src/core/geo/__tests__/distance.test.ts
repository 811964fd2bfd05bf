import { calculateDistanceMeters, formatDistance } from '..';
import { distanceCases } from './geodesyCases';

describe('calculateDistanceMeters', () => {
  it.each(distanceCases)(
    'should measure $distanceM m from $from to $to',
    ({ from, to, distanceM }) => {
      expect(calculateDistanceMeters(from, to)).toBeCloseTo(distanceM, 1);
    }
  );

  it('should return 0 for identical positions', () => {
    expect(calculateDistanceMeters({ lat: 49.6, lng: 14.2 }, { lat: 49.6, lng: 14.2 })).toBe(0);
  });

  it('should return half the circumference for antipodal positions', () => {
    const distance = calculateDistanceMeters({ lat: 8, lng: 0 }, { lat: -8, lng: 180 });

    expect(distance).toBeCloseTo(20_015_087, 0);
  });
});

describe('formatDistance', () => {
  it.each([
    [0, '0 m'],
    [255.5, '256 m'],
    [999.4, '999 m'],
    [999.6, '1.00 km'],
    [1005, '1.01 km'],
    [1500.01, '1.50 km'],
    [17313.67, '17.31 km'],
  ])('should format %d m as %s', (meters, expected) => {
    expect(formatDistance(meters)).toBe(expected);
  });
});
