import { layOutMarkers } from '..';
import { areOverlapping } from '../rectangle';
import { buildPosition } from './buildPosition';

const CONTEXT = { zoom: 17, ownPosition: null };

/** Takes `[x, y, hasPriority]` for each item and returns their label sides in the same order. */
function getLabelSides(rows, context = {}) {
  const items = rows.map(([x, y, hasPriority = false]) => ({
    labelText: 'Rook',
    symbolSize: 18,
    hasPriority,
    ...buildPosition(x, y),
  }));
  return layOutMarkers(items, { ...CONTEXT, ...context }).map(({ label }) => label?.side);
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

  it('should label a player whom the own marker covers, outside that marker', () => {
    const item = { labelText: 'Rook', symbolSize: 18, hasPriority: false, ...buildPosition(0, 0) };

    const [{ label }] = layOutMarkers([item], { ...CONTEXT, ownPosition: buildPosition(0, 0) });

    expect(label).toMatchObject({ side: 'bottom', gap: 15 });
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

  it('should let an item with priority choose first', () => {
    expect(
      getLabelSides([
        [0, 0],
        [40, 0, true],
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

  it('should keep the label of a surrounded player with priority', () => {
    expect(getLabelSides([[0, 0, true], ...SURROUNDING_PLAYERS])[0]).toBe('bottom');
  });
});

describe('layOutMarkers with 75 players at one spawn', () => {
  const items = Array.from({ length: 75 }, (_, index) => {
    const radius = 8 * Math.sqrt(index + 1);
    return {
      labelText: `Viper-${index + 1}`,
      symbolSize: 18,
      hasPriority: index % 15 === 14,
      ...buildPosition(radius * Math.cos(2.4 * index), radius * Math.sin(2.4 * index)),
    };
  });
  const listLabelledMarkers = () => layOutMarkers(items, CONTEXT).filter(({ label }) => label);

  it('should keep every label with priority', () => {
    expect(listLabelledMarkers().filter(({ item }) => item.hasPriority)).toHaveLength(5);
  });

  it('should overlap no two labels', () => {
    const labels = listLabelledMarkers().map(({ label }) => label);

    const overlappingLabels = labels.filter((label) =>
      labels.some((other) => other !== label && areOverlapping(label, other))
    );

    expect(overlappingLabels).toEqual([]);
  });
});
