/**
 * A marker with custom content. Google Maps draws that content as a bitmap, so this component
 * gives it a fixed size and rasterizes it only when it changes, not on every frame.
 */

import { useEffect, useRef, useState, type JSX, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Position } from '../../core/geo';
import type { MarkerHandle } from '../../services/device/types';
import { useServices } from '../../state/ServicesContext';
import { convertToLatLng } from './coordinates';

export interface BitmapMarkerProps {
  testID: string;
  'aria-label': string;
  position: Position;
  width: number;
  height: number;
  /** Distance from the top edge to the point that lies on `position`; defaults to the middle. */
  anchorY?: number;
  zIndex: number;
  /** Must change whenever `children` look different, or the map keeps the previous bitmap. */
  appearanceKey?: string;
  /** Only `View` and `Text`, which are complete when laid out; an image would load too late. */
  children: ReactNode;
}

export function BitmapMarker({
  testID,
  'aria-label': ariaLabel,
  position,
  width,
  height,
  anchorY = height / 2,
  zIndex,
  appearanceKey,
  children,
}: BitmapMarkerProps): JSX.Element {
  const { Marker } = useServices().device.map;
  const markerRef = useRef<MarkerHandle>(null);
  const [hasLayout, setHasLayout] = useState(false);

  useEffect(() => {
    if (hasLayout) markerRef.current?.redraw();
  }, [hasLayout, appearanceKey]);

  return (
    <Marker
      ref={markerRef}
      accessibilityLabel={ariaLabel}
      coordinate={convertToLatLng(position)}
      anchor={{ x: 0.5, y: anchorY / height }}
      zIndex={zIndex}
      tracksViewChanges={!hasLayout}
      // iOS centers the camera on a tapped marker.
      tappable={false}
    >
      <View
        testID={testID}
        collapsable={false}
        style={[styles.content, { width, height }]}
        onLayout={() => setHasLayout(true)}
      >
        {children}
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
});
