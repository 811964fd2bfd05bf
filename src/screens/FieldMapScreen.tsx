/** The main screen of a game: the team on a satellite map, the own position and the target. */

import { useState, type JSX, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../components/common';
import {
  CameraButton,
  FieldHint,
  FieldPanels,
  FieldToolbar,
  FieldWarning,
  GpsSearchCover,
  PositionBar,
  TargetCard,
  useMapPadding,
  type ToolbarCallbacks,
} from '../components/field';
import { FieldMap, useFollowingCamera, type MarkerSubject } from '../components/map';
import type { Position } from '../core/geo';
import { calculateOverlayCorners, getOverlayCenter } from '../core/overlay';
import type { FieldState } from '../hooks/useFieldState';
import { useIsLandscape } from '../hooks/useIsLandscape';
import { colors } from '../styles';

export interface FieldMapScreenProps extends ToolbarCallbacks {
  field: FieldState;
  ownMarker: ReactNode;
  sosButton: ReactNode;
  hitButton: ReactNode;
  onTargetChange: (target: Position | null) => void;
  onSelect: (subject: MarkerSubject) => void;
  onMarkPosition: (position: Position) => void;
  onEnterGridReference: () => void;
}

export function FieldMapScreen({
  field,
  ownMarker,
  sosButton,
  hitButton,
  onTargetChange,
  onSelect,
  onMarkPosition,
  onEnterGridReference,
  ...toolbarCallbacks
}: FieldMapScreenProps): JSX.Element {
  const { operation, ownFix, otherPlayers, target, linkStatus } = field;
  const overlay = operation?.overlay ?? undefined;
  // Before the first fix, the overlay or a teammate shows where the field is.
  const cameraPosition =
    ownFix ?? (overlay && getOverlayCenter(overlay)) ?? otherPlayers[0] ?? null;
  const camera = useFollowingCamera(cameraPosition);
  const isLandscape = useIsLandscape();
  const [cardHeight, setCardHeight] = useState(0);
  const mapPadding = useMapPadding(target ? cardHeight : 0);
  const toolbar = <FieldToolbar operation={operation} {...toolbarCallbacks} />;

  return (
    <View style={styles.screen}>
      <View style={styles.mapArea}>
        <FieldMap
          field={field}
          camera={camera}
          ownMarker={ownMarker}
          padding={mapPadding}
          onSetTarget={onTargetChange}
          onLongPress={onMarkPosition}
          onSelect={onSelect}
        />
        {cameraPosition === null && <GpsSearchCover />}
        <FieldPanels
          positionBar={
            <PositionBar
              operation={operation}
              player={field.ownPlayer}
              fix={ownFix}
              isFixCurrent={field.isFixCurrent}
              linkStatus={linkStatus}
            />
          }
          toolbar={isLandscape && toolbar}
          warning={<FieldWarning field={field} />}
          hint={<FieldHint field={field} />}
          sosButton={sosButton}
          buttons={
            <>
              {cameraPosition && (
                <CameraButton
                  isFollowing={camera.isFollowing}
                  onRecenter={camera.startFollowing}
                  onShowField={
                    overlay && (() => camera.showPositions(calculateOverlayCorners(overlay)))
                  }
                />
              )}
              {cameraPosition && (
                <IconButton
                  icon="keypad"
                  label="Enter grid reference"
                  variant="floating"
                  onPress={onEnterGridReference}
                />
              )}
              {hitButton}
            </>
          }
          card={
            target && (
              <TargetCard
                target={target}
                ownPosition={ownFix}
                onShow={() => camera.centerOn(target)}
                onShare={() => onMarkPosition(target)}
                onClear={() => onTargetChange(null)}
              />
            )
          }
          onCardHeightChange={setCardHeight}
        />
      </View>
      {!isLandscape && toolbar}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.navy },
  mapArea: { flex: 1 },
});
