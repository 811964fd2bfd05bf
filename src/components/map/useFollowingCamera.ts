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
  /** Stops following and fits `positions` into the view. */
  showPositions: (positions: readonly Position[]) => void;
  /** Call when the camera has stopped, to update `zoom`. */
  readCamera: () => void;
}

export function useFollowingCamera(position: Position | null): FollowingCamera {
  const mapRef = useRef<MapViewHandle>(null);
  const hasFieldZoom = useRef(position !== null);
  const [isFollowing, setIsFollowing] = useState(false);
  const [zoom, setZoom] = useState(FIELD_ZOOM);
  const isMotionReduced = useReducedMotion();
  const { lat, lng } = position ?? {};

  useEffect(() => {
    if (!isFollowing || lat === undefined || lng === undefined) return;
    const center = convertToLatLng({ lat, lng });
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
  }, [isFollowing, isMotionReduced, lat, lng]);

  const showPositions = (positions: readonly Position[]): void => {
    setIsFollowing(false);
    mapRef.current?.fitToCoordinates(positions.map(convertToLatLng), {
      animated: !isMotionReduced,
    });
  };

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
    showPositions,
    readCamera,
  };
}
