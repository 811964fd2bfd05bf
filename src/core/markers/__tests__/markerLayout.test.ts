import { layOutMarkers } from '..';

const CONTEXT = { zoom: 17, ownUnitId: 'alpha', ownPosition: null };
const DEGREES_PER_POINT = 360 / (256 * 2 ** 17);

/** Returns the position that is `x` points east and `y` points south of 0° N 0° E. */
function buildPosition(x, y) {
  return { lat: -y * DEGREES_PER_POINT, lng: x * DEGREES_PER_POINT };
}

/** Takes `[x, y, unitId]` for each player and returns their label sides in the same order. */
function getLabelSides(rows, context = {}) {
  const players = rows.map(([x, y, unitId = 'beta'], playerNumber) => ({
    playerNumber,
    displayCallsign: 'Rook',
    unitId,
    ...buildPosition(x, y),
  }));
  return layOutMarkers(players, { ...CONTEXT, ...context }).map(({ label }) => label?.side);
}

const SURROUNDING_PLAYERS = [
  [0, 20],
  [0, -20],
  [20, 0],
  [-20, 0],
];

describe('layOutMarkers', () => {
  it('should put labels below symbols that are far apart', () => {
    expect(
      getLabelSides([
        [0, 0],
        [100, 0],
      ])
    ).toEqual(['bottom', 'bottom']);
  });

  it('should move a label that would overlap another label', () => {
    expect(
      getLabelSides([
        [0, 0],
        [40, 0],
      ])
    ).toEqual(['bottom', 'top']);
  });

  it('should move a label that would cover another symbol', () => {
    expect(
      getLabelSides([
        [0, 0],
        [0, 20],
      ])
    ).toEqual(['top', 'bottom']);
  });

  it('should move a label that would lie under the own marker', () => {
    expect(getLabelSides([[0, 0]], { ownPosition: buildPosition(0, 20) })).toEqual(['top']);
  });

  it('should separate the same players at a higher zoom', () => {
    expect(
      getLabelSides(
        [
          [0, 0],
          [40, 0],
        ],
        { zoom: 18 }
      )
    ).toEqual(['bottom', 'bottom']);
  });

  it('should let the own unit choose first', () => {
    expect(
      getLabelSides([
        [0, 0],
        [40, 0, 'alpha'],
      ])
    ).toEqual(['top', 'bottom']);
  });

  it('should drop the label of a surrounded player', () => {
    expect(getLabelSides([[0, 0], ...SURROUNDING_PLAYERS])).toEqual([
      undefined,
      'bottom',
      'top',
      'right',
      'left',
    ]);
  });

  it('should keep the label of a surrounded player of the own unit', () => {
    expect(getLabelSides([[0, 0, 'alpha'], ...SURROUNDING_PLAYERS])[0]).toBe('bottom');
  });
});
