/** A player's unit, role, newest known position and its age. */

import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDistance, type Position } from '../../core/geo';
import { hasPosition } from '../../core/players';
import { findAssignment, isPlayerCurrent, isVisiblePlayer } from '../../core/roster';
import { formatAge } from '../../core/time';
import type { Force, Player, RosterEntry } from '../../services/api/schema.generated';
import { spacing } from '../../styles';
import { AppText, Badge, Notice } from '../common';
import { PositionDetails } from './PositionDetails';

export interface PlayerDetailsProps {
  player: Player | RosterEntry;
  forces: readonly Force[];
  /** Null hides distance and bearing. */
  ownPosition: Position | null;
  nowMs: number;
}

export function PlayerDetails({
  player,
  forces,
  ownPosition,
  nowMs,
}: PlayerDetailsProps): JSX.Element {
  const assignment = findAssignment(forces, player.unitId);
  const isVisible = isVisiblePlayer(player);
  const isCurrent = isPlayerCurrent(player, nowMs);
  return (
    <>
      <View style={styles.summary}>
        <AppText variant="bodyStrong" color={assignment?.color} style={styles.assignment}>
          {assignment?.label}
        </AppText>
        <View style={styles.badges}>
          {player.isMarshal && <Badge icon="shield-checkmark" tone="action" label="Marshal" />}
          {isVisible && player.isHit && <Badge icon="skull" tone="danger" label="Hit" />}
          {isVisible && (
            <Badge
              icon={isCurrent ? 'radio-outline' : 'time-outline'}
              tone={isCurrent ? 'success' : 'warning'}
              label={`${isCurrent ? 'Seen' : 'Last seen'} ${formatAge(player.lastSeen, nowMs)}`}
            />
          )}
        </View>
      </View>
      {isVisible && hasPosition(player) ? (
        <PositionDetails
          label={isCurrent ? 'Position' : 'Last known position'}
          position={player}
          ownPosition={ownPosition}
          accuracy={player.accuracyM === null ? undefined : `±${formatDistance(player.accuracyM)}`}
        />
      ) : (
        <Notice
          icon="eye-off-outline"
          message={
            isVisible
              ? 'No position is known for this player.'
              : "Another force's positions are hidden."
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: -spacing.sm,
  },
  badges: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  assignment: { flexGrow: 1, flexShrink: 1 },
});
