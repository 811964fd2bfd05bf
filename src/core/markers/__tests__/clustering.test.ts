import fc from 'fast-check';

import { clusterItems } from '..';
import { buildPosition } from './buildPosition';

function buildItems(count, { x = 10, ...overrides } = {}) {
  return Array.from({ length: count }, () => ({
    ...buildPosition(x, 10),
    hasPriority: false,
    clusterKey: 'blue',
    ...overrides,
  }));
}

function countMarkers(items) {
  const { singleItems, clusters } = clusterItems(items, 17);
  return {
    singleCount: singleItems.length,
    clusterSizes: clusters.map(({ members }) => members.length),
  };
}

/** Runs `check` on 1,000 items of five keys, scattered over a phone's screen and its margin. */
function checkScatteredItems(check) {
  const item = fc
    .record({
      x: fc.noBias(fc.nat(630)),
      y: fc.noBias(fc.nat(1084)),
      hasPriority: fc.boolean(),
      clusterKey: fc.constantFrom(...'abcde'),
    })
    .map(({ x, y, ...fields }) => ({ ...buildPosition(x, y), ...fields }));
  fc.assert(
    fc.property(fc.array(item, { minLength: 1000, maxLength: 1000 }), (items) =>
      check(countMarkers(items))
    ),
    { seed: 1, numRuns: 10 }
  );
}

describe('clusterItems', () => {
  it('should merge nothing at 150 items', () => {
    expect(countMarkers(buildItems(150))).toEqual({ singleCount: 150, clusterSizes: [] });
  });

  it('should merge a dense group and leave a small one', () => {
    expect(countMarkers([...buildItems(148), ...buildItems(3, { x: 200 })])).toEqual({
      singleCount: 3,
      clusterSizes: [148],
    });
  });

  it('should not merge items with different keys', () => {
    expect(
      countMarkers([...buildItems(100), ...buildItems(60, { clusterKey: 'red' })]).clusterSizes
    ).toEqual([100, 60]);
  });

  it('should not merge items without a key', () => {
    expect(
      countMarkers([...buildItems(200), ...buildItems(9, { clusterKey: undefined })]).singleCount
    ).toBe(9);
  });

  it('should not merge 75 items with priority', () => {
    expect(
      countMarkers([...buildItems(200), ...buildItems(75, { hasPriority: true })]).singleCount
    ).toBe(75);
  });

  it('should merge 76 items with priority', () => {
    expect(
      countMarkers([...buildItems(200), ...buildItems(76, { hasPriority: true })]).clusterSizes
    ).toEqual([276]);
  });

  it('should leave at most 150 markers of scattered items', () => {
    checkScatteredItems(({ singleCount, clusterSizes }) => {
      expect(singleCount + clusterSizes.length).toBeLessThanOrEqual(150);
    });
  });

  it('should count each scattered item once', () => {
    checkScatteredItems(({ singleCount, clusterSizes }) => {
      expect(clusterSizes.reduce((total, size) => total + size, singleCount)).toBe(1000);
    });
  });
});
