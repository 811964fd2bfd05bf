/** The north-up Google satellite map that fills its parent. */

import { useState, type JSX, type ReactNode, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import type { EdgePadding, MapPressEvent } from 'react-native-maps';

import type { Position } from '../../core/geo';
import type { MapViewHandle } from '../../services/device/types';
import { useServices } from '../../state/ServicesContext';
import { convertToLatLng, convertToPosition } from './coordinates';

/** Shows about 300 m across a phone at mid-latitudes. */
export const FIELD_ZOOM = 17;

const WORLD_CAMERA = { center: { latitude: 30, longitude: 0 }, zoom: 2 };

export interface SatelliteMapProps {
  ref?: Ref<MapViewHandle>;
  testID: string;
  /** Read at the first render only; null shows the whole world. */
  initialCenter: Position | null;
  /** The edges that panels cover. Google's logo and the camera's center stay inside the rest. */
  padding: EdgePadding;
  onReady?: () => void;
  onPress?: (position: Position) => void;
  onLongPress?: (position: Position) => void;
  /** Android only: on iOS a tap passes through markers to `onPress`. */
  onMarkerPress?: (position: Position) => void;
  /** Called when the user starts to pan or zoom. */
  onGestureStart?: () => void;
  /** Called when the camera has stopped, after a gesture or an animation. */
  onCameraIdle?: () => void;
  children?: ReactNode;
}

export function SatelliteMap({
  ref,
  testID,
  initialCenter,
  padding,
  onReady,
  onPress,
  onLongPress,
  onMarkerPress,
  onGestureStart,
  onCameraIdle,
  children,
}: SatelliteMapProps): JSX.Element {
  const { MapView } = useServices().device.map;
  const [isReady, setIsReady] = useState(false);
  const [initialCamera] = useState(() => ({
    ...(initialCenter
      ? { center: convertToLatLng(initialCenter), zoom: FIELD_ZOOM }
      : WORLD_CAMERA),
    heading: 0,
    pitch: 0,
  }));

  const handleReady = (): void => {
    // Android repeats the event each time the screen is uncovered.
    if (isReady) return;
    setIsReady(true);
    onReady?.();
  };

  const handlePress = ({ nativeEvent }: MapPressEvent): void => {
    // A marker's press event bubbles to the map.
    const callback = nativeEvent.action === 'marker-press' ? onMarkerPress : onPress;
    callback?.(convertToPosition(nativeEvent.coordinate));
  };

  return (
    <MapView
      ref={ref}
      testID={testID}
      style={StyleSheet.absoluteFill}
      provider="google"
      mapType="satellite"
      initialCamera={initialCamera}
      // Android cannot apply padding between layout and readiness.
      mapPadding={isReady ? padding : undefined}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={handleReady}
      onPress={handlePress}
      onLongPress={({ nativeEvent }) => onLongPress?.(convertToPosition(nativeEvent.coordinate))}
      onPoiClick={({ nativeEvent }) => onPress?.(convertToPosition(nativeEvent.coordinate))}
      onRegionChangeStart={(_region, { isGesture }) => isGesture && onGestureStart?.()}
      onRegionChangeComplete={() => onCameraIdle?.()}
    >
      {children}
    </MapView>
  );
}
