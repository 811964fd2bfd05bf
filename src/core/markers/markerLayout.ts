/** Chooses a side of each symbol for its label, or drops a label that would overlap. */

import partition from 'lodash/partition';

import type { Position } from '../geo';
import { estimateLabelWidth, LABEL_GAP, LABEL_HEIGHT, OWN_SYMBOL_SIZE } from './dimensions';
import { projectPosition } from './projection';
import { createSquare, type Rectangle } from './rectangle';
import { createRectangleIndex } from './rectangleIndex';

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
  const otherSymbols = createRectangleIndex(otherMarkers.map(({ symbol }) => symbol));
  const reservedAreas = createRectangleIndex(priorityMarkers.map(({ symbol }) => symbol));
  if (ownPosition) {
    reservedAreas.addRectangle(createSquare(projectPosition(ownPosition, zoom), OWN_SYMBOL_SIZE));
  }

  for (const marker of [...priorityMarkers, ...otherMarkers]) {
    const { item, symbol } = marker;
    if (item.isLabelHidden) continue;
    const candidates = listLabelCandidates(symbol, estimateLabelWidth(item.labelText)).filter(
      (label) => !reservedAreas.hasOverlap(label)
    );
    const fallback = item.hasPriority ? candidates[0] : undefined;
    marker.label = candidates.find((label) => !otherSymbols.hasOverlap(label)) ?? fallback;
    if (marker.label) reservedAreas.addRectangle(marker.label);
  }
  return markers;
}
