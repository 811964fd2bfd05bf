/** Keeps a `SatelliteMap` centered on a moving position until the user moves the camera. */

import { useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Position } from '../../core/geo';
import { calculateZoomToInclude, type Viewport } from '../../core/markers';
import { FIELD_ZOOM, type SatelliteMapProps } from './SatelliteMap';
import { useMapCamera } from './useMapCamera';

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

export function useFollowingCamera(position: Position | null): FollowingCamera {
  const { mapRef, idleCenter, idleZoom, readCamera, setCamera, animateCamera, fitPositions } =
    useMapCamera();
  const [isFollowing, setIsFollowing] = useState(false);
  const shouldResetZoomRef = useRef(position === null);
  const { width, height } = useWindowDimensions();
  const visibleHeight = height - useSafeAreaInsets().top;
  const { lat, lng } = position ?? {};

  // Also runs when a rotation or the alert bar changes `visibleHeight`, which moves the center.
  useEffect(() => {
    if (!isFollowing || lat === undefined || lng === undefined) return;
    if (shouldResetZoomRef.current) {
      // Not animated: the next position would interrupt the animation at an arbitrary zoom.
      setCamera({ lat, lng }, FIELD_ZOOM);
      shouldResetZoomRef.current = false;
    } else {
      animateCamera({ lat, lng });
    }
  }, [isFollowing, lat, lng, visibleHeight, setCamera, animateCamera]);

  const startFollowing = (): void => setIsFollowing(true);
  const stopFollowing = (): void => setIsFollowing(false);

  const zoomOutTo = (otherPosition: Position): void => {
    if (position === null) return;
    const viewport = { center: position, zoom: idleZoom, width, height: visibleHeight };
    setCamera(position, calculateZoomToInclude(viewport, otherPosition));
  };

  const centerOn = (center: Position, zoomChange = 0): void => {
    stopFollowing();
    animateCamera(center, idleZoom + zoomChange);
  };

  const showPositions = (positions: readonly Position[]): void => {
    stopFollowing();
    shouldResetZoomRef.current = true;
    fitPositions(positions);
  };

  const center = isFollowing ? position : (idleCenter ?? position);
  return {
    mapProps: {
      ref: mapRef,
      initialCenter: position,
      onReady: startFollowing,
      onGestureStart: stopFollowing,
      onCameraIdle: readCamera,
    },
    viewport: center && { center, zoom: idleZoom, width, height },
    isFollowing,
    startFollowing,
    zoomOutTo,
    centerOn,
    showPositions,
  };
}
