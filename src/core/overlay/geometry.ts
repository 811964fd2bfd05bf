/** Places an overlay image on the ground, in a flat approximation around its center. */

import { convertToRadians, type Position } from '../geo';

const METERS_PER_DEGREE = 111_320;
/** Web Mercator maps end at this latitude. */
export const MAX_MAP_LATITUDE = 85;
export const MIN_WIDTH_METERS = 10;
export const MAX_WIDTH_METERS = 20_000;

export interface OverlayPlacement {
  centerLat: number;
  centerLng: number;
  widthMeters: number;
  /** The bearing of the image's top, clockwise from true north. */
  rotationDeg: number;
}

export interface ImageSize {
  imageWidthPx: number;
  imageHeightPx: number;
}

export type OverlayGeometry = OverlayPlacement & ImageSize;

export interface OverlayBounds {
  north: number;
  east: number;
  south: number;
  west: number;
}

/** Measured from the image's top left corner, with `y` pointing down. */
export interface Pixel {
  x: number;
  y: number;
}

export interface GroundOffset {
  eastMeters: number;
  northMeters: number;
}

function calculateMetersPerLongitudeDegree(lat: number): number {
  return METERS_PER_DEGREE * Math.cos(convertToRadians(lat));
}

export function getOverlayCenter({ centerLat, centerLng }: OverlayPlacement): Position {
  return { lat: centerLat, lng: centerLng };
}

export function offsetPosition(
  origin: Position,
  offset: GroundOffset,
  referenceLat = origin.lat
): Position {
  return {
    lat: origin.lat + offset.northMeters / METERS_PER_DEGREE,
    lng: origin.lng + offset.eastMeters / calculateMetersPerLongitudeDegree(referenceLat),
  };
}

/** The inverse of `offsetPosition`. */
export function calculateGroundOffset(
  from: Position,
  to: Position,
  referenceLat: number
): GroundOffset {
  return {
    eastMeters: (to.lng - from.lng) * calculateMetersPerLongitudeDegree(referenceLat),
    northMeters: (to.lat - from.lat) * METERS_PER_DEGREE,
  };
}

/** Returns the bounds before rotation, which the map applies around their center. */
export function calculateOverlayBounds(geometry: OverlayGeometry): OverlayBounds {
  const center = getOverlayCenter(geometry);
  const eastMeters = geometry.widthMeters / 2;
  const northMeters = (eastMeters * geometry.imageHeightPx) / geometry.imageWidthPx;
  const northEast = offsetPosition(center, { eastMeters, northMeters });
  const southWest = offsetPosition(center, { eastMeters: -eastMeters, northMeters: -northMeters });
  return { north: northEast.lat, east: northEast.lng, south: southWest.lat, west: southWest.lng };
}

/** False if the bounds cross the antimeridian or a polar edge, where the map cannot draw them. */
export function isOverlayWithinMap(geometry: OverlayGeometry): boolean {
  const { north, east, south, west } = calculateOverlayBounds(geometry);
  return north <= MAX_MAP_LATITUDE && south >= -MAX_MAP_LATITUDE && east <= 180 && west >= -180;
}

/** Returns where `pixel` lies relative to the overlay's center. */
export function calculatePixelOffset(
  {
    widthMeters,
    rotationDeg,
    imageWidthPx,
    imageHeightPx,
  }: Omit<OverlayGeometry, 'centerLat' | 'centerLng'>,
  pixel: Pixel
): GroundOffset {
  const metersPerPixel = widthMeters / imageWidthPx;
  const rightMeters = (pixel.x - imageWidthPx / 2) * metersPerPixel;
  const upMeters = (imageHeightPx / 2 - pixel.y) * metersPerPixel;
  const rotation = convertToRadians(rotationDeg);
  return {
    eastMeters: rightMeters * Math.cos(rotation) + upMeters * Math.sin(rotation),
    northMeters: upMeters * Math.cos(rotation) - rightMeters * Math.sin(rotation),
  };
}

export function convertPixelToPosition(geometry: OverlayGeometry, pixel: Pixel): Position {
  return offsetPosition(getOverlayCenter(geometry), calculatePixelOffset(geometry, pixel));
}

/** Returns the rotated corners, clockwise from the image's top left. */
export function calculateOverlayCorners(geometry: OverlayGeometry): Position[] {
  const { imageWidthPx, imageHeightPx } = geometry;
  return [
    { x: 0, y: 0 },
    { x: imageWidthPx, y: 0 },
    { x: imageWidthPx, y: imageHeightPx },
    { x: 0, y: imageHeightPx },
  ].map((pixel) => convertPixelToPosition(geometry, pixel));
}
