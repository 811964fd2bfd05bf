/** Derives an overlay's center, width and rotation from two landmarks. */

import { calculateDistanceMeters, convertToDegrees, normalizeDegrees, type Position } from '../geo';
import {
  calculateGroundOffset,
  calculatePixelOffset,
  MAX_WIDTH_METERS,
  MIN_WIDTH_METERS,
  offsetPosition,
  type ImageSize,
  type OverlayPlacement,
  type Pixel,
} from './geometry';

// Below these distances, a small error in marking a point is a large error in scale and rotation.
const MIN_DISTANCE_FRACTION_OF_IMAGE = 0.05;
const MIN_DISTANCE_METERS = 5;

/** One feature, located both on the image and on the ground. */
export interface Landmark {
  pixel: Pixel;
  position: Position;
}

export type FitError = 'pixelsTooClose' | 'positionsTooClose' | 'positionsTooFar';

export type FitResult =
  { placement: OverlayPlacement; error?: undefined } | { placement?: undefined; error: FitError };

export function arePixelsTooClose(imageSize: ImageSize, first: Pixel, second: Pixel): boolean {
  const longSidePx = Math.max(imageSize.imageWidthPx, imageSize.imageHeightPx);
  const distancePx = Math.hypot(second.x - first.x, second.y - first.y);
  return distancePx < longSidePx * MIN_DISTANCE_FRACTION_OF_IMAGE;
}

function calculatePlacement(
  imageSize: ImageSize,
  first: Landmark,
  second: Landmark,
  referenceLat: number
): OverlayPlacement {
  const { eastMeters, northMeters } = calculateGroundOffset(
    first.position,
    second.position,
    referenceLat
  );
  const rightPx = second.pixel.x - first.pixel.x;
  const upPx = first.pixel.y - second.pixel.y;
  const metersPerPixel = Math.hypot(eastMeters, northMeters) / Math.hypot(rightPx, upPx);
  const widthMeters = metersPerPixel * imageSize.imageWidthPx;
  const rotationDeg = normalizeDegrees(
    convertToDegrees(Math.atan2(eastMeters, northMeters) - Math.atan2(rightPx, upPx))
  );

  const firstOffset = calculatePixelOffset({ ...imageSize, widthMeters, rotationDeg }, first.pixel);
  const center = offsetPosition(
    first.position,
    { eastMeters: -firstOffset.eastMeters, northMeters: -firstOffset.northMeters },
    referenceLat
  );
  return { centerLat: center.lat, centerLng: center.lng, widthMeters, rotationDeg };
}

export function fitOverlayToLandmarks(
  imageSize: ImageSize,
  first: Landmark,
  second: Landmark
): FitResult {
  if (arePixelsTooClose(imageSize, first.pixel, second.pixel)) {
    return { error: 'pixelsTooClose' };
  }
  // The projection depends on the center's latitude, which the first pass estimates.
  const { centerLat } = calculatePlacement(imageSize, first, second, first.position.lat);
  const placement = calculatePlacement(imageSize, first, second, centerLat);
  const distanceMeters = calculateDistanceMeters(first.position, second.position);
  if (distanceMeters < MIN_DISTANCE_METERS || placement.widthMeters < MIN_WIDTH_METERS) {
    return { error: 'positionsTooClose' };
  }
  return placement.widthMeters > MAX_WIDTH_METERS ? { error: 'positionsTooFar' } : { placement };
}
