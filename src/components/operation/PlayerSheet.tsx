/** The player card. The commander's steps replace its content, as iOS shows one modal at a time. */

import { useState, type JSX } from 'react';

import type { Position } from '../../core/geo';
import { hasPosition } from '../../core/players';
import { isVisiblePlayer } from '../../core/roster';
import type { PlayerCommands } from '../../hooks/usePlayerCommands';
import { colors } from '../../styles';
import { ActionButton, AppText, BottomSheet, ButtonRow } from '../common';
import { PlayerCommandList } from './PlayerCommandList';
import { PlayerDetails, type PlayerDetailsProps } from './PlayerDetails';
import { UnitChooser } from './UnitChooser';

type Step =
  { name: 'details' } | { name: 'remove' } | { name: 'move'; fromUnitId: string; toUnitId: string };

export interface PlayerSheetProps extends PlayerDetailsProps {
  isOwnPlayer: boolean;
  /** Undefined unless the user is the commander. */
  commands?: PlayerCommands;
  onSetTarget: (target: Position) => void;
  onClose: () => void;
}

export function PlayerSheet({
  isOwnPlayer,
  commands,
  onSetTarget,
  onClose,
  ...detailsProps
}: PlayerSheetProps): JSX.Element {
  const { player, forces } = detailsProps;
  const [step, setStep] = useState<Step>({ name: 'details' });
  const showDetails = (): void => setStep({ name: 'details' });
  const isSending = commands?.moveCommand.isPending || commands?.removeCommand.isPending;
  const cancelButton = (
    <ActionButton label={isSending ? 'Hide' : 'Cancel'} variant="secondary" onPress={showDetails} />
  );

  // The move has succeeded.
  if (step.name === 'move' && step.fromUnitId !== player.unitId) showDetails();

  if (commands && step.name === 'move') {
    const { send, isPending } = commands.moveCommand;
    return (
      <BottomSheet
        isVisible
        title={`Move ${player.displayCallsign}`}
        onDismiss={showDetails}
        footer={
          <ButtonRow>
            {cancelButton}
            <ActionButton
              label="Move"
              isBusy={isPending}
              isDisabled={step.toUnitId === player.unitId}
              onPress={() => send(step.toUnitId)}
            />
          </ButtonRow>
        }
      >
        <UnitChooser
          forces={forces}
          selectedUnitId={step.toUnitId}
          isDisabled={isPending}
          onSelect={(toUnitId) => setStep({ ...step, toUnitId })}
        />
      </BottomSheet>
    );
  }

  if (commands && step.name === 'remove') {
    const { send, isPending } = commands.removeCommand;
    return (
      <BottomSheet
        isVisible
        title={`Remove ${player.displayCallsign}?`}
        onDismiss={showDetails}
        footer={
          <ButtonRow>
            {cancelButton}
            <ActionButton label="Remove" variant="danger" isBusy={isPending} onPress={send} />
          </ButtonRow>
        }
      >
        <AppText color={colors.textSecondary}>
          They leave the map at once, and their phone can't join this operation again.
        </AppText>
      </BottomSheet>
    );
  }

  return (
    <BottomSheet
      isVisible
      title={player.displayCallsign}
      onDismiss={onClose}
      footer={
        <ButtonRow>
          <ActionButton label="Close" variant="secondary" onPress={onClose} />
          {isVisiblePlayer(player) && hasPosition(player) && (
            <ActionButton
              label="Set as target"
              icon="locate"
              onPress={() => onSetTarget({ lat: player.lat, lng: player.lng })}
            />
          )}
        </ButtonRow>
      }
    >
      <PlayerDetails {...detailsProps} />
      {commands && (
        <PlayerCommandList
          isMarshal={player.isMarshal}
          isRemovable={!isOwnPlayer}
          marshalCommand={commands.marshalCommand}
          onMove={() =>
            setStep({ name: 'move', fromUnitId: player.unitId, toUnitId: player.unitId })
          }
          onRemove={() => setStep({ name: 'remove' })}
        />
      )}
    </BottomSheet>
  );
}
