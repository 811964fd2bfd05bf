/** A shared marker's card: note, author, age and position. */

import type { JSX } from 'react';
import { StyleSheet } from 'react-native';

import type { Position } from '../../core/geo';
import { formatAge } from '../../core/time';
import type { Command } from '../../hooks/useCommand';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import type { SharedMarker } from '../../services/api/schema.generated';
import { colors, spacing } from '../../styles';
import { ActionButton, AppText, BottomSheet, ButtonRow } from '../common';
import { PositionDetails } from '../operation';
import { APPEARANCE_BY_KIND } from './appearance';

export interface SharedMarkerSheetProps {
  marker: SharedMarker;
  ownPosition: Position | null;
  nowMs: number;
  /** Undefined for another force's marker. */
  deleteCommand?: Command<void>;
  onSetTarget: (target: Position) => void;
  onClose: () => void;
}

export function SharedMarkerSheet({
  marker,
  ownPosition,
  nowMs,
  deleteCommand,
  onSetTarget,
  onClose,
}: SharedMarkerSheetProps): JSX.Element {
  const { lat, lng, note } = marker;
  const isLandscape = useIsLandscape();
  const deleteButton = deleteCommand && (
    <ActionButton
      label="Delete marker"
      icon="trash-outline"
      variant="dangerOutline"
      isBusy={deleteCommand.isPending}
      onPress={deleteCommand.send}
    />
  );

  return (
    <BottomSheet
      isVisible
      title={APPEARANCE_BY_KIND[marker.kind].name}
      onDismiss={onClose}
      footer={
        <ButtonRow>
          {isLandscape && deleteButton}
          <ActionButton label="Close" variant="secondary" onPress={onClose} />
          <ActionButton
            label="Set as target"
            icon="locate"
            onPress={() => onSetTarget({ lat, lng })}
          />
        </ButtonRow>
      }
    >
      <AppText color={colors.textSecondary} style={styles.author}>
        Marked by {marker.authorCallsign} · {formatAge(marker.createdAt, nowMs)}
      </AppText>
      {note !== null && <AppText variant="heading">{note}</AppText>}
      <PositionDetails label="Position" position={marker} ownPosition={ownPosition} />
      {!isLandscape && deleteButton}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  author: { marginTop: -spacing.sm },
});
