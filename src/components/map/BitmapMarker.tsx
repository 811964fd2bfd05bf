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

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export interface BitmapMarkerProps {
  testID: string;
  'aria-label': string;
  position: Position;
  width: number;
  height: number;
  /** The point that lies on `position`, in fractions of the size; defaults to the center. */
  anchor?: { x: number; y: number };
  /** Degrees clockwise about `anchor`; needs no redraw. */
  rotation?: number;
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
  anchor = CENTER_ANCHOR,
  rotation,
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
      anchor={anchor}
      rotation={rotation}
      zIndex={zIndex}
      tracksViewChanges={!hasLayout}
      // iOS centers the camera on a tapped marker.
      tappable={false}
    >
      <View
        testID={testID}
        aria-label={ariaLabel}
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
