/** Stands in for Google's satellite map with one aerial image, so it needs no tile server. */
import 'leaflet/dist/leaflet.css';

import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  type JSX,
  type RefAttributes,
} from 'react';
import { ImageOverlay, MapContainer, useMapEvents } from 'react-leaflet';
import { View, type ImageURISource } from 'react-native';
import type { MapViewProps } from 'react-native-maps';

import type { MapViewHandle } from '../../../src/services/device/types';
import site from '../../fixtures/site.json';
import { convertToLeafletPosition, convertToPressEvent, convertToRegion } from './conversions';
import { createCameraHandle } from './createCameraHandle';
import { LogoArea } from './LogoArea';

type LeafletMapViewProps = MapViewProps & RefAttributes<MapViewHandle>;

const AERIAL_IMAGE: Required<ImageURISource> = require('../../fixtures/aerial.jpg');
const { north, east, south, west } = site.aerial.bounds;

export function LeafletMapView({
  style,
  testID,
  initialCamera,
  children,
  ...bindingProps
}: LeafletMapViewProps): JSX.Element {
  return (
    <View style={style} testID={testID}>
      <MapContainer
        center={initialCamera ? convertToLeafletPosition(initialCamera.center) : site.aerial.center}
        zoom={initialCamera?.zoom ?? 16}
        maxZoom={21}
        zoomSnap={0}
        zoomAnimation={false}
        trackResize={false}
        zoomControl={false}
        attributionControl={false}
        style={{ position: 'absolute', inset: 0, background: '#24301F', outline: 'none' }}
      >
        <ImageOverlay
          className="map-aerial"
          url={AERIAL_IMAGE.uri}
          bounds={[
            [north, east],
            [south, west],
          ]}
          pane="tilePane"
        />
        <MapBindings {...bindingProps} />
        {children}
        <LogoArea padding={bindingProps.mapPadding} />
      </MapContainer>
    </View>
  );
}

/** Connects the ref and the callbacks, which need the Leaflet map that `MapContainer` provides. */
function MapBindings({
  ref,
  mapPadding,
  onMapReady,
  onPress,
  onLongPress,
  onRegionChangeStart,
  onRegionChangeComplete,
}: LeafletMapViewProps): null {
  const isGestureRef = useRef(true);
  const map = useMapEvents({
    click: (event) => onPress?.(convertToPressEvent(event)),
    contextmenu: (event) => onLongPress?.(convertToPressEvent(event)),
    movestart: () =>
      onRegionChangeStart?.(convertToRegion(map.getBounds()), { isGesture: isGestureRef.current }),
    moveend: () =>
      onRegionChangeComplete?.(convertToRegion(map.getBounds()), {
        isGesture: isGestureRef.current,
      }),
  });

  /** Moves without animation fire their events synchronously; all other moves are gestures. */
  function runCameraMove(moveCamera: () => void): void {
    isGestureRef.current = false;
    moveCamera();
    isGestureRef.current = true;
  }

  useImperativeHandle(ref, () => createCameraHandle(map, runCameraMove, mapPadding));

  const handleReady = useEffectEvent(() => onMapReady?.());
  useEffect(() => {
    handleReady();
    const resizeObserver = new ResizeObserver(([entry]) => {
      // A screen that is covered by another has no size; its map keeps the camera that it had.
      if (entry?.contentRect.height) {
        runCameraMove(() => map.invalidateSize());
      }
    });
    resizeObserver.observe(map.getContainer());
    return () => resizeObserver.disconnect();
  }, [map]);

  return null;
}
