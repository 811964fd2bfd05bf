/** Keeps a `SatelliteMap` centered on a moving position until the user takes over the camera. */

import { useEffect, useRef, useState, type RefObject } from 'react';

import type { Position } from '../../core/geo';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import type { MapViewHandle } from '../../services/device/types';
import { convertToLatLng } from './coordinates';
import { FIELD_ZOOM } from './SatelliteMap';

const ANIMATION_DURATION_MS = 300;
// react-native-maps replaces a duration of 0 with its default of 500 ms.
const INSTANT_DURATION_MS = 1;

export interface FollowingCamera {
  mapRef: RefObject<MapViewHandle | null>;
  zoom: number;
  isFollowing: boolean;
  /** Call when the map is ready, and again to recenter. */
  startFollowing: () => void;
  stopFollowing: () => void;
  /** Call when the camera has stopped, to update `zoom`. */
  readCamera: () => void;
}

export function useFollowingCamera(position: Position | null): FollowingCamera {
  const mapRef = useRef<MapViewHandle>(null);
  const hasFieldZoom = useRef(position !== null);
  const [isFollowing, setIsFollowing] = useState(false);
  const [zoom, setZoom] = useState(FIELD_ZOOM);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (!isFollowing || position === null) return;
    const center = convertToLatLng(position);
    if (hasFieldZoom.current) {
      const duration = isMotionReduced ? INSTANT_DURATION_MS : ANIMATION_DURATION_MS;
      mapRef.current?.animateCamera({ center }, { duration });
    } else {
      // Not animated: the next position would interrupt the animation at an arbitrary zoom.
      mapRef.current?.animateCamera(
        { center, zoom: FIELD_ZOOM },
        { duration: INSTANT_DURATION_MS }
      );
      hasFieldZoom.current = true;
    }
  }, [isFollowing, isMotionReduced, position]);

  const readCamera = (): void => {
    mapRef.current?.getCamera().then(
      (camera) => setZoom(camera.zoom ?? FIELD_ZOOM),
      // The request is rejected only if the map has been unmounted since.
      () => undefined
    );
  };

  return {
    mapRef,
    zoom,
    isFollowing,
    startFollowing: () => setIsFollowing(true),
    stopFollowing: () => setIsFollowing(false),
    readCamera,
  };
}
