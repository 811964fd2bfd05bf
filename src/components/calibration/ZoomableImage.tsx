/** The overlay image under a fixed crosshair. A drag or a tap moves a pixel under the crosshair. */

import {
  ReactNativeZoomableView,
  type ZoomableViewEvent,
} from '@openspacelabs/react-native-zoomable-view';
import clamp from 'lodash/clamp';
import { useImperativeHandle, useRef, useState, type JSX, type Ref } from 'react';
import { Animated, Image, StyleSheet, View, type LayoutRectangle } from 'react-native';

import type { ImageSize, Pixel } from '../../core/overlay';
import { colors } from '../../styles';
import { LandmarkPin, PIN_SIZE } from './LandmarkPin';
import { useCrosshairAreaInsets, CrosshairArea } from './CrosshairArea';
import { ZoomButtons } from './ZoomButtons';

/** Relative to the scale at which the whole image fits. */
const MAX_MAGNIFICATION = 16;

export interface ZoomableImageHandle {
  getCenterPixel: () => Pixel;
}

export interface ZoomableImageProps {
  ref: Ref<ZoomableImageHandle>;
  imageUri: string;
  imageSize: ImageSize;
  markedPixels: readonly Pixel[];
}

export function ZoomableImage({
  ref,
  imageUri,
  imageSize,
  markedPixels,
}: ZoomableImageProps): JSX.Element {
  const { imageWidthPx: width, imageHeightPx: height } = imageSize;
  const zoomableViewRef = useRef<ReactNativeZoomableView>(null);
  const transformRef = useRef<ZoomableViewEvent>(null);
  const [zoomValue] = useState(() => new Animated.Value(1));
  const [viewport, setViewport] = useState<LayoutRectangle | null>(null);
  const insets = useCrosshairAreaInsets();
  // The viewport extends under the top bar and equally far under the panel, so that its center is
  // the crosshair.
  const viewportEdges = { top: 0, right: 0, bottom: insets.bottom - insets.top, left: 0 };
  const minZoom = viewport
    ? Math.min(viewport.width / width, (viewport.height - 2 * insets.top) / height)
    : 1;
  const maxZoom = minZoom * MAX_MAGNIFICATION;

  useImperativeHandle(ref, () => ({
    getCenterPixel: () => ({
      x: width / 2 - (transformRef.current?.offsetX ?? 0),
      y: height / 2 - (transformRef.current?.offsetY ?? 0),
    }),
  }));

  function handleZoom(levelCount: number): void {
    const zoom = (transformRef.current?.zoomLevel ?? minZoom) * 2 ** levelCount;
    zoomableViewRef.current?.zoomTo(clamp(zoom, minZoom, maxZoom));
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <View
        style={[styles.absolute, viewportEdges]}
        onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
      >
        {viewport && (
          <ReactNativeZoomableView
            ref={zoomableViewRef}
            contentWidth={width}
            contentHeight={height}
            initialZoom={minZoom}
            minZoom={minZoom}
            maxZoom={maxZoom}
            zoomStep={1}
            zoomAnimatedValue={zoomValue}
            // Lets every edge of the image reach the crosshair.
            panBoundaryPadding={Math.max(viewport.width, viewport.height) / 2}
            // Makes the crosshair the center of a pinch and the destination of a tap.
            staticPinPosition={{ x: viewport.width / 2, y: viewport.height / 2 }}
            staticPinIcon={<View />}
            animatePin={false}
            disableMomentum
            onTransform={(transform) => {
              transformRef.current = transform;
            }}
          >
            {/* One point per pixel: offsets are then pixels, and iOS does not downsample the image. */}
            <View style={[styles.content, { width, height }]}>
              <Image
                testID="landmark-image"
                alt="Your field map"
                source={{ uri: imageUri }}
                style={{ width, height }}
              />
              {markedPixels.map(({ x, y }, index) => (
                <Animated.View
                  key={index}
                  style={[
                    styles.absolute,
                    {
                      left: x - PIN_SIZE / 2,
                      top: y - PIN_SIZE / 2,
                      transform: [{ scale: Animated.divide(1, zoomValue) }],
                    },
                  ]}
                >
                  <LandmarkPin landmarkNumber={index + 1} />
                </Animated.View>
              ))}
            </View>
          </ReactNativeZoomableView>
        )}
      </View>
      <CrosshairArea>
        <ZoomButtons onZoom={handleZoom} />
      </CrosshairArea>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.primaryRaised },
  absolute: { position: 'absolute' },
  // The white background keeps dark lines on a transparent image visible.
  content: { pointerEvents: 'none', backgroundColor: colors.surface },
});
