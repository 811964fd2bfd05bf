/** The progress of "Match 2 points": a pixel, its position, a second pixel, and its position. */

import type { Position } from '../geo';
import type { ImageSize, OverlayPlacement, Pixel } from './geometry';
import { arePixelsTooClose, fitOverlayToLandmarks, type FitError } from './twoPointFit';

export interface LandmarkMatch {
  pixels: readonly Pixel[];
  positions: readonly Position[];
  /** Why the last point was refused. */
  error?: FitError;
  /** The result, once the fourth point has been accepted. */
  placement?: OverlayPlacement;
}

export const EMPTY_MATCH: LandmarkMatch = { pixels: [], positions: [] };

export function isPixelExpected({ pixels, positions }: LandmarkMatch): boolean {
  return pixels.length === positions.length;
}

export function addMatchPixel(
  { pixels, positions }: LandmarkMatch,
  imageSize: ImageSize,
  pixel: Pixel
): LandmarkMatch {
  return pixels.some((markedPixel) => arePixelsTooClose(imageSize, markedPixel, pixel))
    ? { pixels, positions, error: 'pixelsTooClose' }
    : { pixels: [...pixels, pixel], positions };
}

export function addMatchPosition(
  { pixels, positions }: LandmarkMatch,
  imageSize: ImageSize,
  position: Position
): LandmarkMatch {
  const [firstPixel, secondPixel] = pixels;
  const [firstPosition] = positions;
  if (!firstPixel || !secondPixel || !firstPosition) {
    return { pixels, positions: [position] };
  }
  const first = { pixel: firstPixel, position: firstPosition };
  return {
    pixels,
    positions,
    ...fitOverlayToLandmarks(imageSize, first, { pixel: secondPixel, position }),
  };
}

/** Returns null if no point is left to remove. */
export function removeLastMatchPoint(match: LandmarkMatch): LandmarkMatch | null {
  const { pixels, positions } = match;
  if (pixels.length === 0) return null;
  return isPixelExpected(match)
    ? { pixels, positions: positions.slice(0, -1) }
    : { pixels: pixels.slice(0, -1), positions };
}
