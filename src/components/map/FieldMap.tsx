/** Draws the state of a game on the satellite map, and resolves what a tap has hit. */

import { useEffect, useRef, type JSX } from 'react';
import type { EdgePadding } from 'react-native-maps';

import type { Position } from '../../core/geo';
import { isLinkInterrupted } from '../../core/location';
import { findMarkerAt, layOutMarkers, projectPosition } from '../../core/markers';
import { findAssignment } from '../../core/roster';
import type { FieldState } from '../../hooks/useFieldState';
import { colors } from '../../styles';
import { AccuracyCircle } from './AccuracyCircle';
import { FieldOverlay } from './FieldOverlay';
import { OwnMarker } from './OwnMarker';
import { PlayerMarkers } from './PlayerMarkers';
import { SatelliteMap } from './SatelliteMap';
import { TargetLine } from './TargetLine';
import { TargetMarker } from './TargetMarker';
import type { FollowingCamera } from './useFollowingCamera';

export interface FieldMapProps {
  field: FieldState;
  camera: FollowingCamera;
  padding: EdgePadding;
  onPressGround: (position: Position) => void;
  onPressPlayer: (playerNumber: number) => void;
}

export function FieldMap({
  field,
  camera,
  padding,
  onPressGround,
  onPressPlayer,
}: FieldMapProps): JSX.Element {
  const { operation, overlayImage, ownPlayer, ownFix, otherPlayers, target } = field;
  const { zoom, mapProps, zoomOutTo } = camera;
  const markers = layOutMarkers(otherPlayers, {
    zoom,
    ownUnitId: ownPlayer?.unitId,
    ownPosition: ownFix,
  });
  const ownColor =
    findAssignment(operation?.forces ?? [], ownPlayer?.unitId)?.color ?? colors.primary;

  const shownTargetRef = useRef(target);
  useEffect(() => {
    // A target that was typed or taken from a card, unlike a tapped one, may be off the screen.
    if (target && target !== shownTargetRef.current) zoomOutTo(target);
    shownTargetRef.current = target;
  }, [target, zoomOutTo]);

  const handlePress = (position: Position, isMarkerPress: boolean): void => {
    const point = projectPosition(position, zoom);
    const marker = findMarkerAt(markers, point);
    const isOwnMarker = ownFix && findMarkerAt([{ symbol: projectPosition(ownFix, zoom) }], point);
    if (marker) {
      onPressPlayer(marker.player.playerNumber);
    } else if (!isMarkerPress && !isOwnMarker) {
      shownTargetRef.current = position;
      onPressGround(position);
    }
  };

  return (
    <SatelliteMap
      testID="field-map"
      padding={padding}
      onPress={(position) => handlePress(position, false)}
      onMarkerPress={(position) => handlePress(position, true)}
      {...mapProps}
    >
      {operation?.overlay && overlayImage.uri !== null && (
        <FieldOverlay overlay={operation.overlay} imageUri={overlayImage.uri} />
      )}
      {ownFix && target && <TargetLine from={ownFix} to={target} />}
      {target && <TargetMarker position={target} />}
      {ownFix && field.isFixCurrent && <AccuracyCircle fix={ownFix} />}
      {ownFix && (
        <OwnMarker
          position={ownFix}
          color={field.isFixCurrent ? ownColor : colors.frozen}
          headingDegrees={field.headingDegrees}
        />
      )}
      {operation && ownPlayer && (
        <PlayerMarkers
          markers={markers}
          forces={operation.forces}
          ownForceId={ownPlayer.forceId}
          isFrozen={isLinkInterrupted(field.linkStatus)}
        />
      )}
    </SatelliteMap>
  );
}
