/** The player card: unit, newest known position and its age. */

import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDistance, type Position } from '../../core/geo';
import { hasPosition } from '../../core/players';
import { isPlayerCurrent, type Assignment } from '../../core/roster';
import { formatAge } from '../../core/time';
import type { Player } from '../../services/api/schema.generated';
import { spacing } from '../../styles';
import { ActionButton, AppText, Badge, BottomSheet, Notice } from '../common';
import { PositionDetails } from './PositionDetails';

export interface PlayerSheetProps {
  player: Player;
  assignment: Assignment | undefined;
  /** Null hides distance and bearing. */
  ownPosition: Position | null;
  nowMs: number;
  onSetTarget: (target: Position) => void;
  onClose: () => void;
}

export function PlayerSheet({
  player,
  assignment,
  ownPosition,
  nowMs,
  onSetTarget,
  onClose,
}: PlayerSheetProps): JSX.Element {
  const isCurrent = isPlayerCurrent(player, nowMs);
  const age = formatAge(player.lastSeen, nowMs);
  return (
    <BottomSheet isVisible title={player.displayCallsign} onDismiss={onClose}>
      <View style={styles.summary}>
        <AppText variant="bodyStrong" color={assignment?.color} style={styles.assignment}>
          {assignment?.label}
        </AppText>
        <Badge
          icon={isCurrent ? 'radio-outline' : 'time-outline'}
          tone={isCurrent ? 'success' : 'warning'}
          label={isCurrent ? `Seen ${age}` : `Last seen ${age}`}
        />
      </View>
      {hasPosition(player) ? (
        <PositionDetails
          label={isCurrent ? 'Position' : 'Last known position'}
          position={player}
          ownPosition={ownPosition}
          accuracy={player.accuracyM === null ? undefined : `±${formatDistance(player.accuracyM)}`}
        />
      ) : (
        <Notice icon="navigate-outline" message="No position is known for this player." />
      )}
      <View style={styles.buttons}>
        <ActionButton label="Close" variant="secondary" style={styles.button} onPress={onClose} />
        {hasPosition(player) && (
          <ActionButton
            label="Set as target"
            icon="locate"
            style={styles.button}
            onPress={() => onSetTarget({ lat: player.lat, lng: player.lng })}
          />
        )}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginTop: -spacing.sm,
  },
  assignment: { flexShrink: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
