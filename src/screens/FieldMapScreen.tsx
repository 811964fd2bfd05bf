/** The main screen of a game: the team on a satellite map, the own position and the target. */

import { useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  CameraButton,
  FieldPanels,
  FieldStatus,
  FieldToolbar,
  GpsSearchCover,
  PositionBar,
  TargetCard,
  type ToolbarCallbacks,
} from '../components/field';
import {
  FieldOverlay,
  OwnMarker,
  PlayerMarkers,
  SatelliteMap,
  TargetLine,
  TargetMarker,
  useFollowingCamera,
} from '../components/map';
import type { Position } from '../core/geo';
import { isLinkInterrupted, type LinkStatus, type LocationFix } from '../core/location';
import { calculateOverlayCorners, getOverlayCenter } from '../core/overlay';
import type { OverlayImageState } from '../hooks/useOverlayImage';
import type { Operation, Player } from '../services/api/schema.generated';
import { colors } from '../styles';

export interface FieldMapScreenProps extends ToolbarCallbacks {
  /** Null, like `ownPlayer`, until the server's first snapshot. */
  operation: Operation | null;
  overlayImage: OverlayImageState;
  ownPlayer: Player | null;
  ownFix: LocationFix | null;
  /** False when `ownFix` is only the last known position. */
  isFixCurrent: boolean;
  otherPlayers: readonly (Player & Position)[];
  target: Position | null;
  linkStatus: LinkStatus;
  onTargetChange: (target: Position | null) => void;
}

export function FieldMapScreen({
  operation,
  overlayImage,
  ownPlayer,
  ownFix,
  isFixCurrent,
  otherPlayers,
  target,
  linkStatus,
  onTargetChange,
  ...toolbarCallbacks
}: FieldMapScreenProps): JSX.Element {
  const { forces = [], overlay = null } = operation ?? {};
  // Before the first fix, the overlay or a teammate shows where the field is.
  const cameraPosition =
    ownFix ?? (overlay && getOverlayCenter(overlay)) ?? otherPlayers[0] ?? null;
  const { mapRef, zoom, isFollowing, startFollowing, stopFollowing, showPositions, readCamera } =
    useFollowingCamera(cameraPosition);
  const [cardHeight, setCardHeight] = useState(0);
  const ownForce = forces.find((force) => force.id === ownPlayer?.forceId);
  const ownColor = isFixCurrent ? (ownForce?.color ?? colors.primary) : colors.frozen;

  return (
    <View style={styles.screen}>
      <View style={styles.mapArea}>
        <SatelliteMap
          ref={mapRef}
          testID="field-map"
          initialCenter={cameraPosition}
          // Equal padding lifts Google's logo above the card without shifting the map.
          padding={{ top: cardHeight, bottom: cardHeight, left: 0, right: 0 }}
          onReady={startFollowing}
          onGestureStart={stopFollowing}
          onCameraIdle={readCamera}
          onPress={onTargetChange}
        >
          {overlay && overlayImage.uri !== null && (
            <FieldOverlay overlay={overlay} imageUri={overlayImage.uri} />
          )}
          {ownFix && target && <TargetLine from={ownFix} to={target} />}
          {target && <TargetMarker position={target} />}
          {ownFix && <OwnMarker position={ownFix} color={ownColor} />}
          {ownPlayer && (
            <PlayerMarkers
              players={otherPlayers}
              forces={forces}
              ownPlayer={ownPlayer}
              ownPosition={ownFix}
              zoom={zoom}
              isFrozen={isLinkInterrupted(linkStatus)}
            />
          )}
        </SatelliteMap>
        {cameraPosition === null && <GpsSearchCover />}
        <FieldPanels
          header={
            <>
              <PositionBar
                player={ownPlayer}
                force={ownForce}
                fix={ownFix}
                isFixCurrent={isFixCurrent}
                linkStatus={linkStatus}
              />
              <FieldStatus
                linkStatus={linkStatus}
                overlayImage={overlayImage}
                hasOtherPlayers={otherPlayers.length > 0}
              />
            </>
          }
          buttons={
            cameraPosition && (
              <CameraButton
                isFollowing={isFollowing}
                onRecenter={startFollowing}
                onShowField={
                  overlay ? () => showPositions(calculateOverlayCorners(overlay)) : undefined
                }
              />
            )
          }
          card={
            target && (
              <TargetCard
                target={target}
                ownPosition={ownFix}
                onClear={() => onTargetChange(null)}
              />
            )
          }
          onCardHeightChange={setCardHeight}
        />
      </View>
      <FieldToolbar operation={operation} {...toolbarCallbacks} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.navy },
  mapArea: { flex: 1 },
});
