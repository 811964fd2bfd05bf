import { findMarkerAt } from '..';

const LABELLED_MARKER = { symbol: { x: 0, y: 0 }, label: { x: 62, y: 0, width: 100, height: 20 } };
const PLAIN_MARKER = { symbol: { x: 40, y: 5 } };
const MARKERS = [LABELLED_MARKER, PLAIN_MARKER];

describe('findMarkerAt', () => {
  it('should find a symbol 28 points away', () => {
    expect(findMarkerAt(MARKERS, { x: -28, y: 0 })).toBe(LABELLED_MARKER);
  });

  it('should find nothing 29 points away', () => {
    expect(findMarkerAt(MARKERS, { x: -29, y: 0 })).toBeUndefined();
  });

  it('should prefer the nearer of two symbols', () => {
    expect(findMarkerAt(MARKERS, { x: 22, y: 12 })).toBe(PLAIN_MARKER);
  });

  it('should find a marker by the far end of its label', () => {
    expect(findMarkerAt(MARKERS, { x: 110, y: 0 })).toBe(LABELLED_MARKER);
  });

  it('should prefer a symbol at the exact point to a label that covers it', () => {
    expect(findMarkerAt(MARKERS, { x: 40, y: 5 })).toBe(PLAIN_MARKER);
  });
});
