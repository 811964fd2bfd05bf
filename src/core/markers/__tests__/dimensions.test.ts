import { estimateLabelWidth } from '..';

describe('estimateLabelWidth', () => {
  it.each([
    ['Rook', 46],
    ['MWmw', 66],
    ['狼王', 39],
    ['𠮷田', 39],
  ])('should give %s a width of %d points', (text, expected) => {
    expect(estimateLabelWidth(text)).toBe(expected);
  });
});
