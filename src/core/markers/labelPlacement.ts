/** Chooses a side of each player's symbol for the label, or drops a label that would overlap. */

import type { Position } from '../geo';
import {
  estimateLabelWidth,
  LABEL_HEIGHT,
  OWN_SYMBOL_SIZE,
  SYMBOL_FRAME_SIZE,
  SYMBOL_SIZE,
} from './dimensions';
import { projectPosition, type Point } from './projection';

/** In order of preference. */
const LABEL_DIRECTIONS = [
  { side: 'bottom', x: 0, y: 1 },
  { side: 'top', x: 0, y: -1 },
  { side: 'right', x: 1, y: 0 },
  { side: 'left', x: -1, y: 0 },
] as const;

export type LabelSide = (typeof LABEL_DIRECTIONS)[number]['side'];

export interface LabelledPlayer extends Position {
  playerNumber: number;
  displayCallsign: string;
  unitId: string;
}

export interface LabelContext {
  zoom: number;
  ownUnitId: string;
  ownPosition: Position | null;
}

/** `x` and `y` are the center. */
interface Rectangle extends Point {
  width: number;
  height: number;
}

function isClear(rectangle: Rectangle, obstacles: readonly Rectangle[]): boolean {
  return obstacles.every(
    ({ x, y, width, height }) =>
      2 * Math.abs(rectangle.x - x) >= rectangle.width + width ||
      2 * Math.abs(rectangle.y - y) >= rectangle.height + height
  );
}

function createSquare(position: Position, zoom: number, size: number): Rectangle {
  const { x, y } = projectPosition(position, zoom);
  return { x, y, width: size, height: size };
}

function listLabelCandidates(symbol: Point, text: string): { side: LabelSide; label: Rectangle }[] {
  const width = estimateLabelWidth(text);
  return LABEL_DIRECTIONS.map(({ side, x, y }) => ({
    side,
    label: {
      x: symbol.x + (x * (SYMBOL_FRAME_SIZE + width)) / 2,
      y: symbol.y + (y * (SYMBOL_FRAME_SIZE + LABEL_HEIGHT)) / 2,
      width,
      height: LABEL_HEIGHT,
    },
  }));
}

/**
 * Returns the label side by player number, without the players whose label is dropped. The own
 * unit chooses first, and only its labels may cover a symbol: that of a player in another unit.
 */
export function placeLabels(
  players: readonly LabelledPlayer[],
  { zoom, ownUnitId, ownPosition }: LabelContext
): Map<number, LabelSide> {
  const markers = players.map((player) => ({
    player,
    isOwnUnit: player.unitId === ownUnitId,
    symbol: createSquare(player, zoom, SYMBOL_SIZE),
  }));
  const ownUnitMarkers = markers.filter(({ isOwnUnit }) => isOwnUnit);
  const otherMarkers = markers.filter(({ isOwnUnit }) => !isOwnUnit);
  const otherSymbols = otherMarkers.map(({ symbol }) => symbol);
  const reservedAreas = ownUnitMarkers.map(({ symbol }) => symbol);
  if (ownPosition) reservedAreas.push(createSquare(ownPosition, zoom, OWN_SYMBOL_SIZE));

  const sideByPlayerNumber = new Map<number, LabelSide>();
  for (const { player, isOwnUnit, symbol } of [...ownUnitMarkers, ...otherMarkers]) {
    const candidates = listLabelCandidates(symbol, player.displayCallsign).filter(({ label }) =>
      isClear(label, reservedAreas)
    );
    const fallback = isOwnUnit ? candidates[0] : undefined;
    const placement = candidates.find(({ label }) => isClear(label, otherSymbols)) ?? fallback;
    if (placement) {
      sideByPlayerNumber.set(player.playerNumber, placement.side);
      reservedAreas.push(placement.label);
    }
  }
  return sideByPlayerNumber;
}
