/** The part of the map that is on the screen. */

import { normalizeLongitude, type Position } from '../geo';
import { projectPosition } from './projection';
import { areOverlapping, createSquare } from './rectangle';

/** Covers a label that reaches onto the screen, a short pan, and a center shifted by map padding. */
const MARGIN = 120;

export interface Viewport {
  center: Position;
  zoom: number;
  width: number;
  height: number;
}

export function filterOnScreen<TItem extends Position>(
  items: readonly TItem[],
  { center, zoom, width, height }: Viewport
): TItem[] {
  const screenArea = { ...projectPosition(center, zoom), width, height };
  return items.filter((item) => {
    // The copy of the item that is on the center's side of the antimeridian.
    const lng = center.lng + normalizeLongitude(item.lng - center.lng);
    return areOverlapping(
      screenArea,
      createSquare(projectPosition({ lat: item.lat, lng }, zoom), 2 * MARGIN)
    );
  });
}
