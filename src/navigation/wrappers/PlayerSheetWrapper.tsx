/** Keeps the player card live. It closes when the player leaves or may no longer be seen. */

import { useEffect, type JSX } from 'react';

import { PlayerSheet, type PlayerSheetProps } from '../../components/operation';
import { findAssignment } from '../../core/roster';
import { useLiveOperation, useOwnPlayer } from '../../hooks/useLiveOperation';
import { useOwnFix } from '../../hooks/useOwnFix';
import { useServerNow } from '../../hooks/useServerNow';
import { useLiveOperationStore } from '../../state/liveOperationStore';

export interface PlayerSheetWrapperProps extends Pick<PlayerSheetProps, 'onSetTarget' | 'onClose'> {
  playerNumber: number;
}

export function PlayerSheetWrapper({
  playerNumber,
  onSetTarget,
  onClose,
}: PlayerSheetWrapperProps): JSX.Element | null {
  const operation = useLiveOperation();
  const player = useLiveOperationStore((state) => state.players.get(playerNumber));
  const ownPlayer = useOwnPlayer();
  const ownFix = useOwnFix();
  const nowMs = useServerNow();

  useEffect(() => {
    if (!player) onClose();
  }, [player, onClose]);

  if (!operation || !player) return null;
  return (
    <PlayerSheet
      player={player}
      assignment={findAssignment(operation.forces, player.unitId)}
      ownPosition={player === ownPlayer ? null : ownFix}
      nowMs={nowMs}
      onSetTarget={onSetTarget}
      onClose={onClose}
    />
  );
}
