/** Keeps the player card live. It closes when the player leaves or may no longer be listed. */

import { useEffect, type JSX } from 'react';

import { PlayerSheet, type PlayerSheetProps } from '../../components/operation';
import { useOwnFix } from '../../hooks/useOwnFix';
import { usePlayerCommands } from '../../hooks/usePlayerCommands';
import { useRoster } from '../../hooks/useRoster';
import { useServerNow } from '../../hooks/useServerNow';
import type { Operation } from '../../services/api/schema.generated';
import { useLiveOperationStore } from '../../state/liveOperationStore';

export interface PlayerSheetWrapperProps extends Pick<PlayerSheetProps, 'onSetTarget' | 'onClose'> {
  operation: Operation;
  playerNumber: number;
}

export function PlayerSheetWrapper({
  operation,
  playerNumber,
  onSetTarget,
  onClose,
}: PlayerSheetWrapperProps): JSX.Element | null {
  const player = useRoster(operation).players.find((entry) => entry.playerNumber === playerNumber);
  const commands = usePlayerCommands({ operationId: operation.id, playerNumber });
  const isOwnPlayer = useLiveOperationStore((state) => state.ownPlayerNumber === playerNumber);
  const ownFix = useOwnFix();
  const nowMs = useServerNow();

  useEffect(() => {
    if (!player) onClose();
  }, [player, onClose]);

  if (!player) return null;
  return (
    <PlayerSheet
      player={player}
      forces={operation.forces}
      isOwnPlayer={isOwnPlayer}
      ownPosition={isOwnPlayer ? null : ownFix}
      nowMs={nowMs}
      commands={operation.isCommander ? commands : undefined}
      onSetTarget={onSetTarget}
      onClose={onClose}
    />
  );
}
