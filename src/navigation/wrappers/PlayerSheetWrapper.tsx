/** Keeps the player card live. It closes when the player leaves or may no longer be listed. */

import { useEffect, type JSX } from 'react';

import { PlayerSheet, type PlayerSheetProps } from '../../components/operation';
import { useOwnFix } from '../../hooks/useOwnFix';
import { usePlayerCommands } from '../../hooks/usePlayerCommands';
import { useServerNow } from '../../hooks/useServerNow';
import type { Operation } from '../../services/api/schema.generated';
import { useLiveOperationStore } from '../../state/liveOperationStore';

export interface PlayerSheetWrapperProps extends Pick<PlayerSheetProps, 'onSetTarget' | 'onClose'> {
  operation: Operation;
  player?: PlayerSheetProps['player'];
}

export function PlayerSheetWrapper({
  player,
  onClose,
  ...sheetProps
}: PlayerSheetWrapperProps): JSX.Element | null {
  useEffect(() => {
    if (!player) onClose();
  }, [player, onClose]);

  return player ? <ListedPlayerSheet player={player} onClose={onClose} {...sheetProps} /> : null;
}

function ListedPlayerSheet({
  operation,
  player,
  onSetTarget,
  onClose,
}: Required<PlayerSheetWrapperProps>): JSX.Element {
  const { playerNumber } = player;
  const commands = usePlayerCommands({ operationId: operation.id, playerNumber });
  const isOwnPlayer = useLiveOperationStore((state) => state.ownPlayerNumber === playerNumber);
  const ownFix = useOwnFix();
  const nowMs = useServerNow();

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
