/** Shown between opening an invite and Join: while it is checked, and if it cannot be used yet. */

import type { JSX } from 'react';

import { ActionButton, LoadErrorLayout, ScreenLayout, StateMessage } from '../components/common';
import { JoinSkeleton, RefusalMessage } from '../components/join';
import { describeLeave, type SosStatus } from '../core/leave';
import type { JoinRefusal } from '../core/operation';

export type InviteStatus =
  | { kind: 'loading' }
  | { kind: 'loadFailed'; message: string }
  | { kind: 'refused'; refusal: JoinRefusal }
  | { kind: 'alreadyJoined' | 'mustLeave'; operationName: string; forceName: string };

export interface AcceptInviteScreenProps {
  status: InviteStatus;
  /** Undefined outside an operation, and until it has loaded. */
  currentOperationName: string | undefined;
  sosStatus: SosStatus | undefined;
  onRetry: () => void;
  onLeave: () => void;
  onBack: () => void;
}

export function AcceptInviteScreen({
  status,
  currentOperationName,
  sosStatus,
  onRetry,
  onLeave,
  onBack,
}: AcceptInviteScreenProps): JSX.Element {
  const headerProps = { title: 'Invite', onBack };
  const closeButton = <ActionButton label="Close" onPress={onBack} />;

  switch (status.kind) {
    case 'loading':
      return (
        <ScreenLayout {...headerProps}>
          <JoinSkeleton />
        </ScreenLayout>
      );
    case 'loadFailed':
      return (
        <LoadErrorLayout
          {...headerProps}
          errorTitle="Couldn't check the invite"
          errorMessage={status.message}
          onRetry={onRetry}
        />
      );
    case 'refused':
      return (
        <ScreenLayout {...headerProps} footer={closeButton}>
          <RefusalMessage refusal={status.refusal} />
        </ScreenLayout>
      );
    case 'alreadyJoined':
      return (
        <ScreenLayout {...headerProps} footer={closeButton}>
          <StateMessage
            isCentered
            icon="checkmark"
            tone="success"
            title="You're already in"
            message={`You play for ${status.forceName} in ${status.operationName}.`}
          />
        </ScreenLayout>
      );
    case 'mustLeave':
      return (
        <ScreenLayout
          {...headerProps}
          footer={
            <>
              <ActionButton label="Leave and continue" onPress={onLeave} />
              <ActionButton label="Stay" variant="secondary" onPress={onBack} />
            </>
          }
        >
          <StateMessage
            isCentered
            icon="swap-horizontal"
            title={`Join ${status.forceName} in ${status.operationName}?`}
            message={`You first leave ${currentOperationName ?? 'your current operation'}. ${describeLeave(sosStatus)}`}
          />
        </ScreenLayout>
      );
  }
}
