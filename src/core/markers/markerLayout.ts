/** Chooses a side of each symbol for its label, or drops a label that would overlap. */

import partition from 'lodash/partition';

import type { Position } from '../geo';
import { estimateLabelWidth, LABEL_GAP, LABEL_HEIGHT, OWN_SYMBOL_SIZE } from './dimensions';
import { projectPosition } from './projection';
import { createSquare, filterOverlapping, type Rectangle } from './rectangle';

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
  isLabelHidden?: boolean;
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

/** Returns the area that a label of `width` can cover on any side of `symbol`. */
function calculateLabelReach(symbol: Rectangle, width: number): Rectangle {
  const frameSize = symbol.width + 2 * LABEL_GAP;
  return {
    x: symbol.x,
    y: symbol.y,
    width: frameSize + 2 * width,
    height: frameSize + 2 * LABEL_HEIGHT,
  };
}

function hasNoOverlap(area: Rectangle, rectangles: readonly Rectangle[]): boolean {
  return filterOverlapping(rectangles, area).length === 0;
}

function listLabelCandidates(symbol: Rectangle, width: number): Label[] {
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
    if (marker.item.isLabelHidden) continue;
    const width = estimateLabelWidth(marker.item.labelText);
    const reach = calculateLabelReach(marker.symbol, width);
    const nearbyAreas = filterOverlapping(reservedAreas, reach);
    const nearbySymbols = filterOverlapping(otherSymbols, reach);
    const candidates = listLabelCandidates(marker.symbol, width).filter((label) =>
      hasNoOverlap(label, nearbyAreas)
    );
    const fallback = marker.item.hasPriority ? candidates[0] : undefined;
    marker.label = candidates.find((label) => hasNoOverlap(label, nearbySymbols)) ?? fallback;
    if (marker.label) reservedAreas.push(marker.label);
  }
  return markers;
}
