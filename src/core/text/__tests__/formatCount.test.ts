import { formatCount } from '../formatCount';

describe('formatCount', () => {
  it.each([
    [0, '0 players'],
    [1, '1 player'],
    [16, '16 players'],
  ])('should format %i as %j', (count, expected) => {
    expect(formatCount(count, 'player')).toBe(expected);
  });
});
