/** The satellite map with the overlay's live preview, or with the landmarks of a match. */

import type { JSX } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { Position } from '../../core/geo';
import {
  getOverlayCenter,
  isOverlayWithinMap,
  isPixelExpected,
  type LandmarkMatch,
} from '../../core/overlay';
import type { OverlaySettings } from '../../hooks/useOverlayDraft';
import { IconButton } from '../common';
import { BitmapMarker, FieldOverlay, SatelliteMap } from '../map';
import { CrosshairArea, useCrosshairAreaInsets } from './CrosshairArea';
import { LandmarkPin, PIN_SIZE } from './LandmarkPin';
import { OwnPositionDot } from './OwnPositionDot';
import type { CalibrationCamera } from './useCalibrationCamera';
import { ZoomButtons } from './ZoomButtons';

export interface CalibrationMapProps {
  camera: CalibrationCamera;
  overlay: OverlaySettings | null;
  imageUri: string | null;
  ownPosition: Position | null;
  /** A match hides the overlay and the own marker, which would cover the landmarks. */
  match: LandmarkMatch | null;
}

export function CalibrationMap({
  camera,
  overlay,
  imageUri,
  ownPosition,
  match,
}: CalibrationMapProps): JSX.Element {
  const { bindings, frameOverlay, moveCamera, readCamera } = camera;
  const { mapRef, onVisibleHeightChange, ...mapCallbacks } = bindings;
  const padding = useCrosshairAreaInsets();

  function handlePress(position: Position): void {
    Keyboard.dismiss();
    if (match) moveCamera(position);
  }

  return (
    <View aria-hidden={match !== null && isPixelExpected(match)} style={StyleSheet.absoluteFill}>
      <SatelliteMap
        ref={mapRef}
        testID="calibration-map"
        initialCenter={overlay ? getOverlayCenter(overlay) : ownPosition}
        padding={padding}
        onPress={handlePress}
        {...mapCallbacks}
      >
        {!match && ownPosition && <OwnPositionDot position={ownPosition} />}
        {!match && overlay && imageUri !== null && isOverlayWithinMap(overlay) && (
          <FieldOverlay imageUri={imageUri} overlay={overlay} hasOutline />
        )}
        {match?.positions.map((position, index) => (
          <BitmapMarker
            key={index}
            testID="landmark-marker"
            aria-label={`Point ${index + 1}`}
            position={position}
            width={PIN_SIZE}
            height={PIN_SIZE}
            zIndex={0}
          >
            <LandmarkPin landmarkNumber={index + 1} />
          </BitmapMarker>
        ))}
      </SatelliteMap>
      <CrosshairArea
        onLayout={({ nativeEvent }) => onVisibleHeightChange(nativeEvent.layout.height)}
      >
        {match && (
          <ZoomButtons
            onZoom={(levelCount) =>
              readCamera((center, zoom) => moveCamera(center, zoom + levelCount))
            }
          />
        )}
        {!match && overlay && (
          <IconButton
            icon="expand-outline"
            label="Show whole image"
            variant="floating"
            onPress={() => frameOverlay(overlay)}
          />
        )}
      </CrosshairArea>
    </View>
  );
}
