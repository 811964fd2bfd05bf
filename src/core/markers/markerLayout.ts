/** Chooses a side of each symbol for its label, or drops a label that would overlap. */

import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';

import type { Position } from '../geo';
import { estimateLabelWidth, LABEL_GAP, LABEL_HEIGHT, OWN_SYMBOL_SIZE } from './dimensions';
import { projectPosition } from './projection';
import { areOverlapping, createSquare, type Rectangle } from './rectangle';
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
  /** The distance from the symbol's edge. */
  gap: number;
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

/** If `ownSymbol` covers `symbol`, the gap grows until the label is outside `ownSymbol`. */
function listLabelCandidates(
  symbol: Rectangle,
  width: number,
  ownSymbol: Rectangle | null
): Label[] {
  const cover = ownSymbol && areOverlapping(symbol, ownSymbol) ? ownSymbol : symbol;
  const labels = LABEL_DIRECTIONS.map(({ side, x, y }) => {
    const overhang =
      x * (cover.x - symbol.x) + y * (cover.y - symbol.y) + (cover.width - symbol.width) / 2;
    const gap = LABEL_GAP + Math.max(0, Math.round(overhang));
    const offset = symbol.width / 2 + gap;
    return {
      side,
      gap,
      x: symbol.x + x * (offset + width / 2),
      y: symbol.y + y * (offset + LABEL_HEIGHT / 2),
      width,
      height: LABEL_HEIGHT,
    };
  });
  return cover === symbol ? labels : sortBy(labels, 'gap');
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
  const ownSymbol =
    ownPosition && createSquare(projectPosition(ownPosition, zoom), OWN_SYMBOL_SIZE);
  if (ownSymbol) reservedAreas.addRectangle(ownSymbol);

  for (const marker of [...priorityMarkers, ...otherMarkers]) {
    const { item, symbol } = marker;
    if (item.isLabelHidden) continue;
    const candidates = listLabelCandidates(
      symbol,
      estimateLabelWidth(item.labelText),
      ownSymbol
    ).filter((label) => !reservedAreas.hasOverlap(label));
    const fallback = item.hasPriority ? candidates[0] : undefined;
    marker.label = candidates.find((label) => !otherSymbols.hasOverlap(label)) ?? fallback;
    if (marker.label) reservedAreas.addRectangle(marker.label);
  }
  return markers;
}
