/** Moves the camera of a `SatelliteMap`, and reads it back whenever it has stopped. */

import { useCallback, useRef, useState, type RefObject } from 'react';

import type { Position } from '../../core/geo';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import type { MapViewHandle } from '../../services/device/types';
import { convertToLatLng, convertToPosition } from './coordinates';
import { FIELD_ZOOM } from './SatelliteMap';

const ANIMATION_DURATION_MS = 300;

export interface MapCamera {
  mapRef: RefObject<MapViewHandle | null>;
  /** Null until the camera has stopped for the first time. */
  idleCenter: Position | null;
  idleZoom: number;
  /** Updates `idleCenter` and `idleZoom`. */
  readCamera: () => void;
  setCamera: (center: Position, zoom: number) => void;
  /** Keeps the current zoom if `zoom` is omitted. Not animated if the system reduces motion. */
  animateCamera: (center: Position, zoom?: number) => void;
  fitPositions: (positions: readonly Position[]) => void;
}

export function useMapCamera(): MapCamera {
  const mapRef = useRef<MapViewHandle>(null);
  const [idleCenter, setIdleCenter] = useState<Position | null>(null);
  const [idleZoom, setIdleZoom] = useState(FIELD_ZOOM);
  const isAnimated = !useReducedMotion();

  const readCamera = (): void => {
    mapRef.current?.getCamera().then(
      ({ center, zoom = FIELD_ZOOM }) => {
        setIdleCenter(convertToPosition(center));
        setIdleZoom(zoom);
      },
      // The request is rejected only if the map has been unmounted since.
      () => undefined
    );
  };

  const setCamera = useCallback((center: Position, zoom: number): void => {
    mapRef.current?.setCamera({ center: convertToLatLng(center), zoom });
  }, []);

  const animateCamera = useCallback(
    (center: Position, zoom?: number): void => {
      const camera = { center: convertToLatLng(center), ...(zoom !== undefined && { zoom }) };
      if (isAnimated) {
        mapRef.current?.animateCamera(camera, { duration: ANIMATION_DURATION_MS });
      } else {
        mapRef.current?.setCamera(camera);
      }
    },
    [isAnimated]
  );

  const fitPositions = (positions: readonly Position[]): void => {
    mapRef.current?.fitToCoordinates(positions.map(convertToLatLng), { animated: isAnimated });
  };

  return { mapRef, idleCenter, idleZoom, readCamera, setCamera, animateCamera, fitPositions };
}
