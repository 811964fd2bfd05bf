/** The part of the map that is on the screen. */

import type { Position } from '../geo';
import { measureDistance, projectPosition, unprojectPoint } from './projection';

/** Covers a label that reaches onto the screen, a short pan, and a center shifted by map padding. */
const MARGIN = 120;

/** Panels cover the map's edges, and leave this radius around its center uncovered. */
const MAX_UNCOVERED_RADIUS = 120;
const UNCOVERED_RADIUS_PER_HEIGHT = 1 / 6;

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
  // Unprojecting two corners is cheaper than projecting every item.
  const { x, y } = projectPosition(center, zoom);
  const halfWidth = width / 2 + MARGIN;
  const halfHeight = height / 2 + MARGIN;
  const northEast = unprojectPoint({ x: x + halfWidth, y: y - halfHeight }, zoom);
  const southEast = unprojectPoint({ x: x + halfWidth, y: y + halfHeight }, zoom);
  const maxLngOffset = northEast.lng - center.lng;
  return items.filter(({ lat, lng }) => {
    const lngOffset = Math.abs(lng - center.lng);
    // The shorter offset may cross the antimeridian.
    return (
      lat < northEast.lat &&
      lat > southEast.lat &&
      Math.min(lngOffset, 360 - lngOffset) < maxLngOffset
    );
  });
}

/** Returns the highest zoom, at most the viewport's, at which no panel covers `position`. */
export function calculateZoomToInclude(
  { center, zoom, height }: Viewport,
  position: Position
): number {
  const radius = Math.min(MAX_UNCOVERED_RADIUS, height * UNCOVERED_RADIUS_PER_HEIGHT);
  const distance = measureDistance(projectPosition(center, zoom), projectPosition(position, zoom));
  return zoom - Math.max(0, Math.log2(distance / radius));
}
