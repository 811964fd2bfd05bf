/** Runs "Match 2 points": reads each point under the crosshair and applies the fit to the draft. */

import { useRef, useState, type RefObject } from 'react';

import {
  addMatchPixel,
  addMatchPosition,
  EMPTY_MATCH,
  removeLastMatchPoint,
  type LandmarkMatch,
} from '../../core/overlay';
import type { OverlayDraft } from '../../hooks/useOverlayDraft';
import type { CalibrationCamera } from './useCalibrationCamera';
import type { ZoomableImageHandle } from './ZoomableImage';

export interface LandmarkMatching {
  /** Null unless a match is in progress. */
  match: LandmarkMatch | null;
  /** For the `ZoomableImage` that is mounted while a pixel is expected. */
  imageRef: RefObject<ZoomableImageHandle | null>;
  startMatch: () => void;
  markPoint: () => void;
  /** Cancels the match if no point is marked. */
  undoPoint: () => void;
  cancelMatch: () => void;
}

export function useLandmarkMatching(
  { overlay, setPlacement }: OverlayDraft,
  camera: CalibrationCamera
): LandmarkMatching {
  const imageRef = useRef<ZoomableImageHandle>(null);
  const [match, setMatch] = useState<LandmarkMatch | null>(null);

  function markPoint(): void {
    if (!overlay || !match) return;
    if (imageRef.current) {
      setMatch(addMatchPixel(match, overlay, imageRef.current.getCenterPixel()));
      return;
    }
    camera.readCamera((center) => {
      const { placement, ...nextMatch } = addMatchPosition(match, overlay, center);
      setMatch(placement ? null : nextMatch);
      if (placement) {
        setPlacement(placement);
        camera.frameOverlay({ ...overlay, ...placement });
      }
    });
  }

  return {
    match,
    imageRef,
    startMatch: () => setMatch(EMPTY_MATCH),
    markPoint,
    undoPoint: () => setMatch(match && removeLastMatchPoint(match)),
    cancelMatch: () => setMatch(null),
  };
}
