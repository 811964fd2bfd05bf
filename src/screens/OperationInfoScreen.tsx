/** The structure with live counts, the players whom the user may list, and the commander's controls. */

import { useState, type JSX } from 'react';

import {
  ActionButton,
  ButtonRow,
  Card,
  ConfirmDialog,
  IconButton,
  ListRow,
  Notice,
  ScreenLayout,
  SwitchRow,
} from '../components/common';
import { Roster, type RosterProps } from '../components/operation';
import type { OperationCommands } from '../hooks/useOperationCommands';
import type { RosterState } from '../hooks/useRoster';

export interface OperationInfoScreenProps
  extends Omit<RosterProps, 'players' | 'header' | 'footer'>, OperationCommands {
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

  const notices = (
    <>
      {isOffline && (
        <Notice
          icon="cloud-offline-outline"
          tone="warning"
          message="You're offline. This list may be out of date."
        />
      )}
      {!isOffline && roster.hasFailed && (
        <>
          <Notice
            icon="warning-outline"
            tone="warning"
            message="Couldn't load the other forces' players."
          />
          <ActionButton label="Retry" icon="refresh" variant="secondary" onPress={roster.retry} />
        </>
      )}
      {marshalCallsigns.length > 0 && (
        <Notice
          icon="shield-checkmark"
          tone="action"
          message={`Marshals, who see every force: ${marshalCallsigns.join(', ')}`}
        />
      )}
    </>
  );

  const commanderControls = (
    <Card hasDividers>
      <SwitchRow
        title="Lock forces"
        description="No new players, no changing force."
        value={lockCommand.pendingInput ?? areForcesLocked}
        isDisabled={lockCommand.isPending}
        onValueChange={lockCommand.send}
      />
      <ListRow
        title="Edit Operation"
        description="Forces, units, passwords and game day."
        onPress={onOpenEditor}
      />
    </Card>
  );

  return (
    <ScreenLayout
      title={name}
      subtitle={`Commander ${commanderCallsign} · ${activeCount} active`}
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
        header={notices}
        footer={isCommander ? commanderControls : null}
        {...rosterProps}
      />
      <ConfirmDialog
        isVisible={isConfirmingEnd}
        icon={hasOpenSos ? 'medkit-outline' : 'flag-outline'}
        title={`End ${name}?`}
        message={
          hasOpenSos
            ? "An SOS is still open. Ending removes the injured player's position from every phone, and can't be undone."
            : "Every player returns to the lobby and stops sharing their position. This can't be undone."
        }
        confirmLabel="End"
        cancelLabel="Cancel"
        isBusy={endCommand.isPending}
        onConfirm={endCommand.send}
        onCancel={() => setIsConfirmingEnd(false)}
      />
    </ScreenLayout>
  );
}
