import fc from 'fast-check';

import { formatMgrs } from '..';
import geodesy from './geodesy.json';

describe('formatMgrs', () => {
  it.each(geodesy.mgrs)('should format $lat, $lng as $mgrs', ({ lat, lng, mgrs }) => {
    expect(formatMgrs({ lat, lng })).toBe(mgrs);
  });

  it('should return a well-formed reference for every position inside the grid', () => {
    const gridPosition = fc.record({
      lat: fc.double({ min: -80, max: 84, noNaN: true }),
      lng: fc.double({ min: -180, max: 180, noNaN: true }),
    });

    fc.assert(
      fc.property(gridPosition, (position) => {
        expect(formatMgrs(position)).toMatch(/^\d{2}[C-X] [A-Z]{2} \d{5} \d{5}$/);
      }),
      { seed: 1, numRuns: 1000 }
    );
  });
});
