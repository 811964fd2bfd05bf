/** The structure with live counts, the players whom the user may list, and the commander's controls. */

import { useState, type JSX } from 'react';

import {
  ActionButton,
  ButtonRow,
  Card,
  Icon,
  IconButton,
  ListRow,
  ScreenLayout,
  SwitchRow,
} from '../components/common';
import {
  EndOperationDialog,
  Roster,
  RosterNotices,
  type RosterProps,
} from '../components/operation';
import type { OperationCommands } from '../hooks/useOperationCommands';
import type { RosterState } from '../hooks/useRoster';

export interface OperationInfoScreenProps
  extends Omit<RosterProps, 'players' | 'notices' | 'controls'>, OperationCommands {
  roster: RosterState;
  marshalCallsigns: readonly string[];
  hasOpenSos: boolean;
  isOffline: boolean;
  onAnnounce: () => void;
  onOpenInvite: () => void;
  onOpenEditor: () => void;
  onBack: () => void;
}

export function OperationInfoScreen({
  roster,
  marshalCallsigns,
  hasOpenSos,
  isOffline,
  lockCommand,
  endCommand,
  onAnnounce,
  onOpenInvite,
  onOpenEditor,
  onBack,
  ...rosterProps
}: OperationInfoScreenProps): JSX.Element {
  const { name, commanderCallsign, activeCount, isCommander, areForcesLocked } =
    rosterProps.operation;
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);

  const commanderControls = (
    <Card hasDividers>
      <SwitchRow
        title="Lock forces"
        description="No new players, no changing force."
        leading={<Icon name="lock-closed-outline" />}
        value={lockCommand.pendingInput ?? areForcesLocked}
        isDisabled={lockCommand.isPending}
        onValueChange={lockCommand.send}
      />
      <ListRow
        title="Edit Operation"
        leading={<Icon name="create-outline" />}
        onPress={onOpenEditor}
      />
    </Card>
  );

  return (
    <ScreenLayout
      title={name}
      subtitle={`Commander ${commanderCallsign} · ${activeCount}\u00A0active`}
      headerAction={
        isCommander && (
          <IconButton icon="qr-code-outline" label="Invite players" onPress={onOpenInvite} />
        )
      }
      isScrollable={false}
      footer={
        (isCommander || rosterProps.ownPlayer.isMarshal) && (
          <ButtonRow>
            <ActionButton
              label="Announce"
              icon="megaphone-outline"
              variant="secondary"
              onPress={onAnnounce}
            />
            {isCommander && (
              <ActionButton
                label="End Operation"
                variant="dangerOutline"
                onPress={() => setIsConfirmingEnd(true)}
              />
            )}
          </ButtonRow>
        )
      }
      onBack={onBack}
    >
      <Roster
        players={roster.players}
        notices={
          <RosterNotices
            isOffline={isOffline}
            hasLoadFailed={roster.hasFailed}
            marshalCallsigns={marshalCallsigns}
            onRetry={roster.refetchRoster}
          />
        }
        controls={isCommander && commanderControls}
        {...rosterProps}
      />
      <EndOperationDialog
        isVisible={isConfirmingEnd}
        operationName={name}
        hasOpenSos={hasOpenSos}
        isBusy={endCommand.isPending}
        onConfirm={endCommand.send}
        onCancel={() => setIsConfirmingEnd(false)}
      />
    </ScreenLayout>
  );
}
