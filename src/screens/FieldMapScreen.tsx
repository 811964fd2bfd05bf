/** The main screen of a game: the team on a satellite map, the own position and the target. */

import { useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../components/common';
import {
  FieldPanels,
  FieldStatus,
  FieldToolbar,
  GpsSearchCover,
  PositionBar,
  TargetCard,
} from '../components/field';
import {
  OwnMarker,
  PlayerMarkers,
  SatelliteMap,
  TargetLine,
  TargetMarker,
  useFollowingCamera,
} from '../components/map';
import type { Position } from '../core/geo';
import { isLinkInterrupted, type LinkStatus, type LocationFix } from '../core/location';
import type { Force, Player } from '../services/api/schema.generated';
import { colors } from '../styles';

export interface FieldMapScreenProps {
  forces: readonly Force[];
  /** Null until the server's first snapshot. */
  ownPlayer: Player | null;
  ownFix: LocationFix | null;
  /** False when `ownFix` is only the last known position. */
  isFixCurrent: boolean;
  otherPlayers: readonly (Player & Position)[];
  target: Position | null;
  linkStatus: LinkStatus;
  onTargetChange: (target: Position | null) => void;
  onLeave: () => void;
}

export function FieldMapScreen({
  forces,
  ownPlayer,
  ownFix,
  isFixCurrent,
  otherPlayers,
  target,
  linkStatus,
  onTargetChange,
  onLeave,
}: FieldMapScreenProps): JSX.Element {
  // Before the first fix, a teammate's position is the best estimate of where the field is.
  const cameraPosition = ownFix ?? otherPlayers[0] ?? null;
  const { mapRef, zoom, isFollowing, startFollowing, stopFollowing, readCamera } =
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
              <FieldStatus linkStatus={linkStatus} hasOtherPlayers={otherPlayers.length > 0} />
            </>
          }
          buttons={
            cameraPosition && (
              <IconButton
                icon="locate"
                label="Recenter"
                variant="floating"
                color={isFollowing ? colors.successOnDark : undefined}
                onPress={startFollowing}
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
      <FieldToolbar actions={[{ icon: 'exit-outline', label: 'Leave', onPress: onLeave }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.navy },
  mapArea: { flex: 1 },
});
