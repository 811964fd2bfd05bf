/** The calibration map's camera. It keeps its subject in view until the user moves the map. */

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
interface CameraBindings {
  mapRef: RefObject<MapViewHandle | null>;
  onReady: () => void;
  onGestureStart: () => void;
  onCameraIdle: () => void;
  onVisibleHeightChange: (height: number) => void;
}

export interface CalibrationCamera {
  bindings: CameraBindings;
  /** Where the camera last stopped. */
  idleCenter: Position | null;
  frameOverlay: (geometry: OverlayGeometry) => void;
  /** Not animated, so that the center can be read right afterwards. */
  moveCamera: (center: Position, zoom?: number) => void;
  /** Does not call `onRead` if the map is unmounted before it answers. */
  readCamera: (onRead: (center: Position, zoom: number) => void) => void;
}

export function useCalibrationCamera(
  initialSubject: OverlayGeometry | Position | null
): CalibrationCamera {
  const mapRef = useRef<MapViewHandle>(null);
  const [subject, setSubject] = useState(initialSubject);
  const [idleCenter, setIdleCenter] = useState<Position | null>(null);
  const [isReady, setIsReady] = useState(false);
  const [visibleHeight, setVisibleHeight] = useState(0);

  useEffect(() => {
    if (!isReady || !subject || visibleHeight < MIN_FRAME_HEIGHT) return;
    if ('lat' in subject) {
      mapRef.current?.setCamera({ center: convertToLatLng(subject) });
    } else if (isOverlayWithinMap(subject)) {
      const corners = calculateOverlayCorners(subject).map(convertToLatLng);
      mapRef.current?.fitToCoordinates(corners, { edgePadding: FRAME_PADDING, animated: false });
    }
  }, [subject, isReady, visibleHeight]);

  function readCamera(onRead: (center: Position, zoom: number) => void): void {
    mapRef.current?.getCamera().then(
      ({ center, zoom = FIELD_ZOOM }) => onRead(convertToPosition(center), zoom),
      () => undefined
    );
  }

  return {
    bindings: {
      mapRef,
      onReady: () => setIsReady(true),
      onGestureStart: () => setSubject(null),
      onCameraIdle: () => readCamera((center) => setIdleCenter(center)),
      onVisibleHeightChange: setVisibleHeight,
    },
    idleCenter,
    // The copy makes the effect run again for a geometry that it has framed before.
    frameOverlay: (geometry) => setSubject({ ...geometry }),
    moveCamera: (center, zoom) => {
      setSubject(null);
      // Android reads `zoom` if the key exists.
      const camera = { center: convertToLatLng(center), ...(zoom !== undefined && { zoom }) };
      mapRef.current?.setCamera(camera);
    },
    readCamera,
  };
}
