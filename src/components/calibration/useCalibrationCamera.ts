/** The calibration map's camera. A framed overlay stays framed while the panel resizes the map. */

import { useEffect, useRef, useState, type RefObject } from 'react';

import type { Position } from '../../core/geo';
import {
  calculateOverlayCorners,
  isOverlayWithinMap,
  type OverlayGeometry,
} from '../../core/overlay';
import type { MapViewHandle } from '../../services/device/types';
import { convertToLatLng, convertToPosition, FIELD_ZOOM } from '../map';

const FRAME_PADDING = { top: 8, right: 16, bottom: 8, left: 16 };
/** Android throws if the padding leaves no area to fit into, as under a keyboard. */
const MIN_FRAME_HEIGHT = 64;

/** Props for `CalibrationMap`. */
export interface CameraBindings {
  mapRef: RefObject<MapViewHandle | null>;
  onReady: () => void;
  onGestureStart: () => void;
  onVisibleHeightChange: (height: number) => void;
}

export interface CalibrationCamera {
  bindings: CameraBindings;
  frameOverlay: (geometry: OverlayGeometry) => void;
  moveCamera: (center: Position, zoom?: number) => void;
  /** Does not call `onRead` if the map is unmounted before it answers. */
  readCamera: (onRead: (center: Position, zoom: number) => void) => void;
}

export function useCalibrationCamera(initialGeometry: OverlayGeometry | null): CalibrationCamera {
  const mapRef = useRef<MapViewHandle>(null);
  const [framedGeometry, setFramedGeometry] = useState(initialGeometry);
  const [isReady, setIsReady] = useState(false);
  const [visibleHeight, setVisibleHeight] = useState(0);

  useEffect(() => {
    if (!isReady || visibleHeight < MIN_FRAME_HEIGHT) return;
    if (framedGeometry && isOverlayWithinMap(framedGeometry)) {
      const corners = calculateOverlayCorners(framedGeometry).map(convertToLatLng);
      mapRef.current?.fitToCoordinates(corners, { edgePadding: FRAME_PADDING, animated: false });
    }
  }, [framedGeometry, isReady, visibleHeight]);

  return {
    bindings: {
      mapRef,
      onReady: () => setIsReady(true),
      onGestureStart: () => setFramedGeometry(null),
      onVisibleHeightChange: setVisibleHeight,
    },
    frameOverlay: (geometry) => setFramedGeometry({ ...geometry }),
    moveCamera: (center, zoom) => {
      setFramedGeometry(null);
      // Android reads `zoom` if the key exists. The move is instant so that the center can be read at once.
      const camera = { center: convertToLatLng(center), ...(zoom !== undefined && { zoom }) };
      mapRef.current?.animateCamera(camera, { duration: 1 });
    },
    readCamera: (onRead) => {
      mapRef.current?.getCamera().then(
        ({ center, zoom = FIELD_ZOOM }) => onRead(convertToPosition(center), zoom),
        () => undefined
      );
    },
  };
}
