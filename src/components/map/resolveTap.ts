/** Decides what a tap on the Field Map does. */

import type { Position } from '../../core/geo';
import { findMarkerAt, projectPosition, type PlacedMarker } from '../../core/markers';
import type { FieldMarker, MarkerSubject } from './fieldMarkers';

export interface TapContext {
  markers: readonly PlacedMarker<FieldMarker>[];
  ownPosition: Position | null;
  zoom: number;
  /** True if Android reported the tap on a native marker, which may be absent from `markers`. */
  isMarkerPress: boolean;
}

export type TapAction =
  | { name: 'select'; subject: MarkerSubject }
  | { name: 'zoomIn' | 'setTarget'; position: Position }
  | { name: 'ignore' };

export function resolveTap(
  position: Position,
  { markers, ownPosition, zoom, isMarkerPress }: TapContext
): TapAction {
  const point = projectPosition(position, zoom);
  const marker = findMarkerAt(markers, point);
  if (marker) {
    const { subject, memberCount, lat, lng } = marker.item;
    if (subject) return { name: 'select', subject };
    const isCluster = memberCount !== undefined;
    return { name: isCluster ? 'zoomIn' : 'setTarget', position: { lat, lng } };
  }

  const isOnOwnMarker =
    ownPosition && findMarkerAt([{ symbol: projectPosition(ownPosition, zoom) }], point);
  return isMarkerPress || isOnOwnMarker ? { name: 'ignore' } : { name: 'setTarget', position };
}
