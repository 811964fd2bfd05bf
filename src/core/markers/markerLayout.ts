/** Chooses a side of each symbol for its label, or drops a label that would overlap. */

import partition from 'lodash/partition';

import type { Position } from '../geo';
import { estimateLabelWidth, LABEL_GAP, LABEL_HEIGHT, OWN_SYMBOL_SIZE } from './dimensions';
import { projectPosition } from './projection';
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

export interface MarkerItem extends Position {
  labelText: string;
  symbolSize: number;
  hasPriority: boolean;
}

export interface PlacedMarker<TItem> {
  item: TItem;
  symbol: Rectangle;
  label?: Label;
}

export interface LayoutContext {
  zoom: number;
  ownPosition: Position | null;
}

function isClear(area: Rectangle, obstacles: readonly Rectangle[]): boolean {
  return !obstacles.some((obstacle) => areOverlapping(area, obstacle));
}

function listLabelCandidates(symbol: Rectangle, text: string): Label[] {
  const width = estimateLabelWidth(text);
  const offset = symbol.width / 2 + LABEL_GAP;
  return LABEL_DIRECTIONS.map(({ side, x, y }) => ({
    side,
    x: symbol.x + x * (offset + width / 2),
    y: symbol.y + y * (offset + LABEL_HEIGHT / 2),
    width,
    height: LABEL_HEIGHT,
  }));
}

/**
 * Returns a marker for each of `items`, in the same order. Labels with priority are placed first,
 * and only they may cover a symbol: that of an item without priority.
 */
export function layOutMarkers<TItem extends MarkerItem>(
  items: readonly TItem[],
  { zoom, ownPosition }: LayoutContext
): PlacedMarker<TItem>[] {
  const markers = items.map<PlacedMarker<TItem>>((item) => ({
    item,
    symbol: createSquare(projectPosition(item, zoom), item.symbolSize),
  }));
  const [priorityMarkers, otherMarkers] = partition(markers, ({ item }) => item.hasPriority);
  const otherSymbols = otherMarkers.map(({ symbol }) => symbol);
  const reservedAreas = priorityMarkers.map(({ symbol }) => symbol);
  if (ownPosition)
    reservedAreas.push(createSquare(projectPosition(ownPosition, zoom), OWN_SYMBOL_SIZE));

  for (const marker of [...priorityMarkers, ...otherMarkers]) {
    const candidates = listLabelCandidates(marker.symbol, marker.item.labelText).filter((label) =>
      isClear(label, reservedAreas)
    );
    const fallback = marker.item.hasPriority ? candidates[0] : undefined;
    marker.label = candidates.find((label) => isClear(label, otherSymbols)) ?? fallback;
    if (marker.label) reservedAreas.push(marker.label);
  }
  return markers;
}
