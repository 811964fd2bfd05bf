import { formatCount } from '../formatCount';

describe('formatCount', () => {
  it.each([
    [0, '0\u00A0players'],
    [1, '1\u00A0player'],
    [16, '16\u00A0players'],
  ])('should format %i as %j', (count, expected) => {
    expect(formatCount(count, 'player')).toBe(expected);
  });
});
