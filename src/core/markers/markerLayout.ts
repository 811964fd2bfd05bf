/** Chooses a side of each player's symbol for the label, or drops a label that would overlap. */

import partition from 'lodash/partition';

import type { Position } from '../geo';
import {
  estimateLabelWidth,
  LABEL_HEIGHT,
  OWN_SYMBOL_SIZE,
  SYMBOL_FRAME_SIZE,
  SYMBOL_SIZE,
} from './dimensions';
import { projectPosition, type Point } from './projection';
import { areOverlapping, createSquare, type Rectangle } from './rectangle';

/** In order of preference. */
const LABEL_DIRECTIONS = [
  { side: 'bottom', x: 0, y: 1 },
  { side: 'top', x: 0, y: -1 },
  { side: 'right', x: 1, y: 0 },
  { side: 'left', x: -1, y: 0 },
] as const;

export type LabelSide = (typeof LABEL_DIRECTIONS)[number]['side'];

interface Label extends Rectangle {
  side: LabelSide;
}

interface LabelledPlayer extends Position {
  displayCallsign: string;
  unitId: string;
}

export interface PlacedMarker<TPlayer> {
  player: TPlayer;
  isOwnUnit: boolean;
  symbol: Rectangle;
  label?: Label;
}

export interface LayoutContext {
  zoom: number;
  ownUnitId: string | undefined;
  ownPosition: Position | null;
}

function isClear(area: Rectangle, obstacles: readonly Rectangle[]): boolean {
  return !obstacles.some((obstacle) => areOverlapping(area, obstacle));
}

function listLabelCandidates(symbol: Point, text: string): Label[] {
  const width = estimateLabelWidth(text);
  return LABEL_DIRECTIONS.map(({ side, x, y }) => ({
    side,
    x: symbol.x + (x * (SYMBOL_FRAME_SIZE + width)) / 2,
    y: symbol.y + (y * (SYMBOL_FRAME_SIZE + LABEL_HEIGHT)) / 2,
    width,
    height: LABEL_HEIGHT,
  }));
}

/**
 * Returns a marker for each of `players`, in the same order. The own unit's labels are placed
 * first, and only they may cover a symbol: that of a player in another unit.
 */
export function layOutMarkers<TPlayer extends LabelledPlayer>(
  players: readonly TPlayer[],
  { zoom, ownUnitId, ownPosition }: LayoutContext
): PlacedMarker<TPlayer>[] {
  const markers = players.map<PlacedMarker<TPlayer>>((player) => ({
    player,
    isOwnUnit: player.unitId === ownUnitId,
    symbol: createSquare(projectPosition(player, zoom), SYMBOL_SIZE),
  }));
  const [ownUnitMarkers, otherMarkers] = partition(markers, 'isOwnUnit');
  const otherSymbols = otherMarkers.map(({ symbol }) => symbol);
  const reservedAreas = ownUnitMarkers.map(({ symbol }) => symbol);
  if (ownPosition)
    reservedAreas.push(createSquare(projectPosition(ownPosition, zoom), OWN_SYMBOL_SIZE));

  for (const marker of [...ownUnitMarkers, ...otherMarkers]) {
    const candidates = listLabelCandidates(marker.symbol, marker.player.displayCallsign).filter(
      (label) => isClear(label, reservedAreas)
    );
    const fallback = marker.isOwnUnit ? candidates[0] : undefined;
    marker.label = candidates.find((label) => isClear(label, otherSymbols)) ?? fallback;
    if (marker.label) reservedAreas.push(marker.label);
  }
  return markers;
}
