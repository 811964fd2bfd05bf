/** The player card. The commander's steps replace its content, as iOS shows one modal at a time. */

import { useState, type JSX } from 'react';
import { StyleSheet } from 'react-native';

import type { Position } from '../../core/geo';
import { hasPosition } from '../../core/players';
import { isVisiblePlayer } from '../../core/roster';
import type { PlayerCommands } from '../../hooks/usePlayerCommands';
import { colors } from '../../styles';
import {
  ActionButton,
  AppText,
  BottomSheet,
  ButtonRow,
  Card,
  Icon,
  ListRow,
  SwitchRow,
} from '../common';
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
      <BottomSheet isVisible title={`Move ${player.displayCallsign}`} onDismiss={showDetails}>
        <UnitChooser
          forces={forces}
          selectedUnitId={step.toUnitId}
          isDisabled={isPending}
          onSelect={(toUnitId) => setStep({ ...step, toUnitId })}
        />
        <ButtonRow>
          {cancelButton}
          <ActionButton
            label="Move"
            isBusy={isPending}
            isDisabled={step.toUnitId === player.unitId}
            onPress={() => send(step.toUnitId)}
          />
        </ButtonRow>
      </BottomSheet>
    );
  }

  if (commands && step.name === 'remove') {
    const { send, isPending } = commands.removeCommand;
    return (
      <BottomSheet isVisible title={`Remove ${player.displayCallsign}?`} onDismiss={showDetails}>
        <AppText color={colors.textSecondary}>
          They leave the map at once, and their phone can't join this operation again.
        </AppText>
        <ButtonRow>
          {cancelButton}
          <ActionButton label="Remove" variant="danger" isBusy={isPending} onPress={send} />
        </ButtonRow>
      </BottomSheet>
    );
  }

  return (
    <BottomSheet isVisible title={player.displayCallsign} onDismiss={onClose}>
      <PlayerDetails {...detailsProps} />
      {commands && (
        <Card hasDividers style={styles.commands}>
          <ListRow
            title="Move to another unit"
            leading={<Icon name="swap-horizontal" />}
            onPress={() =>
              setStep({ name: 'move', fromUnitId: player.unitId, toUnitId: player.unitId })
            }
          />
          <SwitchRow
            title="Marshal"
            description="Sees every force."
            leading={<Icon name="shield-checkmark-outline" />}
            value={commands.marshalCommand.pendingInput ?? player.isMarshal}
            isDisabled={commands.marshalCommand.isPending}
            onValueChange={commands.marshalCommand.send}
          />
          {!isOwnPlayer && (
            <ListRow
              title="Remove player"
              leading={<Icon name="person-remove-outline" color={colors.danger} />}
              onPress={() => setStep({ name: 'remove' })}
            />
          )}
        </Card>
      )}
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
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  commands: { borderWidth: 1, borderColor: colors.divider },
});
