/** Chooses a unit and enters an operation; also the commander's unit pick after creating one. */

import type { JSX } from 'react';

import { ActionButton, ScreenLayout, StateMessage } from '../components/common';
import { JoinForm, JoinSkeleton, type JoinFormProps } from '../components/join';
import type { Operation } from '../services/api/schema.generated';

const FALLBACK_TITLE = 'Join Operation';

export interface JoinScreenProps extends Omit<JoinFormProps, 'operation'> {
  /** Undefined until it has loaded. */
  operation: Operation | undefined;
  hasEnded: boolean;
  loadError?: string;
  onRetryLoad: () => void;
}

export function JoinScreen({
  operation,
  hasEnded,
  loadError,
  onRetryLoad,
  onBack,
  ...formProps
}: JoinScreenProps): JSX.Element {
  if (hasEnded) {
    return (
      <ScreenLayout
        title={operation?.name ?? FALLBACK_TITLE}
        footer={<ActionButton label="Return to Lobby" onPress={onBack} />}
        onBack={onBack}
      >
        <StateMessage
          icon="flag-outline"
          title="Operation ended"
          message="It can no longer be joined. Pick another one in the lobby."
          isCentered
        />
      </ScreenLayout>
    );
  }
  if (operation) {
    return <JoinForm operation={operation} onBack={onBack} {...formProps} />;
  }
  if (loadError !== undefined) {
    return (
      <ScreenLayout
        title={FALLBACK_TITLE}
        footer={<ActionButton label="Retry" icon="refresh" onPress={onRetryLoad} />}
        onBack={onBack}
      >
        <StateMessage
          icon="cloud-offline-outline"
          tone="warning"
          title="Couldn't load the operation"
          message={loadError}
          isCentered
        />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout title={FALLBACK_TITLE} onBack={onBack}>
      <JoinSkeleton />
    </ScreenLayout>
  );
}
