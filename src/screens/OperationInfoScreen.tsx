/** The structure with live counts, and the players whom the user may see. The commander ends the operation here. */

import sortBy from 'lodash/sortBy';
import { useState, type JSX } from 'react';

import { ActionButton, ConfirmDialog, Notice, ScreenLayout } from '../components/common';
import { PlayerRow, RosterList } from '../components/operation';
import type { Position } from '../core/geo';
import { formatPlayerStatus, isPlayerCurrent } from '../core/roster';
import type { Operation, Player } from '../services/api/schema.generated';

export interface OperationInfoScreenProps {
  operation: Operation;
  /** Includes `ownPlayer` and stale players. */
  players: readonly Player[];
  ownPlayer: Player;
  ownPosition: Position | null;
  nowMs: number;
  isOffline: boolean;
  isEnding: boolean;
  onSelectPlayer: (playerNumber: number) => void;
  onEnd: () => void;
  onBack: () => void;
}

export function OperationInfoScreen({
  operation,
  players,
  ownPlayer,
  ownPosition,
  nowMs,
  isOffline,
  isEnding,
  onSelectPlayer,
  onEnd,
  onBack,
}: OperationInfoScreenProps): JSX.Element {
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  const ownStatus = operation.isCommander ? 'You · Commander' : 'You';
  // Sorted by name, not distance, so that a row does not move under the user's finger.
  const sortedPlayers = sortBy(players, [
    (player) => player !== ownPlayer,
    (player) => player.displayCallsign.toLowerCase(),
  ]);

  return (
    <ScreenLayout
      title={operation.name}
      subtitle={`Commander ${operation.commanderCallsign} · ${operation.activeCount} active`}
      isScrollable={false}
      footer={
        operation.isCommander && (
          <ActionButton
            label="End Operation"
            variant="dangerOutline"
            onPress={() => setIsConfirmingEnd(true)}
          />
        )
      }
      onBack={onBack}
    >
      <RosterList
        forces={operation.forces}
        players={sortedPlayers}
        ownUnitId={ownPlayer.unitId}
        header={
          isOffline ? (
            <Notice
              icon="cloud-offline-outline"
              tone="warning"
              message="You're offline. This list may be out of date."
            />
          ) : null
        }
        renderPlayer={(player) => (
          <PlayerRow
            callsign={player.displayCallsign}
            status={
              player === ownPlayer ? ownStatus : formatPlayerStatus(player, ownPosition, nowMs)
            }
            isActive={isPlayerCurrent(player, nowMs)}
            onPress={() => onSelectPlayer(player.playerNumber)}
          />
        )}
      />
      <ConfirmDialog
        isVisible={isConfirmingEnd}
        icon="flag-outline"
        title={`End ${operation.name}?`}
        message="Every player returns to the lobby and stops sharing their position. This can't be undone."
        confirmLabel="End"
        cancelLabel="Cancel"
        isBusy={isEnding}
        onConfirm={onEnd}
        onCancel={() => setIsConfirmingEnd(false)}
      />
    </ScreenLayout>
  );
}
