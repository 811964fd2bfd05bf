import { calculateBearingDegrees } from '..';
import { distanceCases } from './geodesyCases';

describe('calculateBearingDegrees', () => {
  it.each(distanceCases)(
    'should return $bearingDeg from $from to $to',
    ({ from, to, bearingDeg }) => {
      expect(calculateBearingDegrees(from, to)).toBeCloseTo(bearingDeg, 1);
    }
  );
});
