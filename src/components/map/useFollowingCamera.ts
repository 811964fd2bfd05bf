/** Keeps a `SatelliteMap` centered on a moving position until the user takes over the camera. */

import { useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Camera } from 'react-native-maps';

import type { Position } from '../../core/geo';
import { measureDistance, projectPosition, type Viewport } from '../../core/markers';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import type { MapViewHandle } from '../../services/device/types';
import { convertToLatLng, convertToPosition } from './coordinates';
import { FIELD_ZOOM, type SatelliteMapProps } from './SatelliteMap';

const ANIMATION_DURATION_MS = 300;
/** Points around the map's center that no panel covers on the smallest phone. */
const UNCOVERED_RADIUS = 120;

export interface FollowingCamera {
  /** Connects the camera to its map. */
  mapProps: Pick<
    SatelliteMapProps,
    'ref' | 'initialCenter' | 'onReady' | 'onGestureStart' | 'onCameraIdle'
  >;
  /** Updated when the camera stops. Null while there is no position to show. */
  viewport: Viewport | null;
  isFollowing: boolean;
  startFollowing: () => void;
  /** Centers on the followed position, zoomed out as far as needed to show `otherPosition`. */
  zoomOutTo: (otherPosition: Position) => void;
  /** Stops following and moves to `center`, adding `zoomChange` levels. */
  centerOn: (center: Position, zoomChange?: number) => void;
  /** Stops following and fits `positions` into the view. */
  showPositions: (positions: readonly Position[]) => void;
}

function moveCamera(map: MapViewHandle | null, camera: Partial<Camera>, isAnimated: boolean): void {
  if (isAnimated) {
    map?.animateCamera(camera, { duration: ANIMATION_DURATION_MS });
  } else {
    map?.setCamera(camera);
  }
}

export function useFollowingCamera(position: Position | null): FollowingCamera {
  const mapRef = useRef<MapViewHandle>(null);
  const hasFieldZoomRef = useRef(position !== null);
  const [isFollowing, setIsFollowing] = useState(false);
  const [zoom, setZoom] = useState(FIELD_ZOOM);
  const [idleCenter, setIdleCenter] = useState<Position | null>(null);
  const { width, height } = useWindowDimensions();
  const isAnimated = !useReducedMotion();
  const { lat, lng } = position ?? {};

  useEffect(() => {
    if (!isFollowing || lat === undefined || lng === undefined) return;
    const center = convertToLatLng({ lat, lng });
    if (hasFieldZoomRef.current) {
      moveCamera(mapRef.current, { center }, isAnimated);
    } else {
      // Not animated: the next position would interrupt the animation at an arbitrary zoom.
      mapRef.current?.setCamera({ center, zoom: FIELD_ZOOM });
      hasFieldZoomRef.current = true;
    }
  }, [isFollowing, isAnimated, lat, lng]);

  const startFollowing = (): void => setIsFollowing(true);
  const stopFollowing = (): void => setIsFollowing(false);

  const zoomOutTo = (otherPosition: Position): void => {
    if (position === null) return;
    const distance = measureDistance(
      projectPosition(position, zoom),
      projectPosition(otherPosition, zoom)
    );
    const levelCount = Math.max(0, Math.log2(distance / UNCOVERED_RADIUS));
    mapRef.current?.setCamera({ center: convertToLatLng(position), zoom: zoom - levelCount });
  };

  const centerOn = (center: Position, zoomChange = 0): void => {
    stopFollowing();
    moveCamera(
      mapRef.current,
      { center: convertToLatLng(center), zoom: zoom + zoomChange },
      isAnimated
    );
  };

  const showPositions = (positions: readonly Position[]): void => {
    stopFollowing();
    hasFieldZoomRef.current = false;
    mapRef.current?.fitToCoordinates(positions.map(convertToLatLng), {
      animated: isAnimated,
    });
  };

  const readCamera = (): void => {
    mapRef.current?.getCamera().then(
      (camera) => {
        setZoom(camera.zoom ?? FIELD_ZOOM);
        setIdleCenter(convertToPosition(camera.center));
      },
      // The request is rejected only if the map has been unmounted since.
      () => undefined
    );
  };

  const viewportCenter = isFollowing ? position : (idleCenter ?? position);
  return {
    mapProps: {
      ref: mapRef,
      initialCenter: position,
      onReady: startFollowing,
      onGestureStart: stopFollowing,
      onCameraIdle: readCamera,
    },
    viewport: viewportCenter && { center: viewportCenter, zoom, width, height },
    isFollowing,
    startFollowing,
    zoomOutTo,
    centerOn,
    showPositions,
  };
}
