/** Chooses a unit and enters an operation; also the commander's unit pick after creating one. */

import type { JSX } from 'react';

import { ActionButton, LoadErrorLayout, ScreenLayout } from '../components/common';
import { JoinForm, JoinSkeleton, RefusalMessage, type JoinFormProps } from '../components/join';
import type { JoinRefusal } from '../core/operation';
import type { Operation } from '../services/api/schema.generated';

const FALLBACK_TITLE = 'Join Operation';

export interface JoinScreenProps extends Omit<JoinFormProps, 'operation'> {
  /** Undefined until it has loaded. */
  operation: Operation | undefined;
  refusal: JoinRefusal | null;
  loadError?: string;
  onRetryLoad: () => void;
}

export function JoinScreen({
  operation,
  refusal,
  loadError,
  onRetryLoad,
  onBack,
  ...formProps
}: JoinScreenProps): JSX.Element {
  if (refusal) {
    return (
      <ScreenLayout
        title={operation?.name ?? FALLBACK_TITLE}
        footer={<ActionButton label="Return to Lobby" onPress={onBack} />}
        onBack={onBack}
      >
        <RefusalMessage refusal={refusal} />
      </ScreenLayout>
    );
  }
  if (operation) {
    return <JoinForm operation={operation} onBack={onBack} {...formProps} />;
  }
  if (loadError !== undefined) {
    return (
      <LoadErrorLayout
        title={FALLBACK_TITLE}
        errorTitle="Couldn't load the operation"
        errorMessage={loadError}
        onRetry={onRetryLoad}
        onBack={onBack}
      />
    );
  }
  return (
    <ScreenLayout title={FALLBACK_TITLE} onBack={onBack}>
      <JoinSkeleton />
    </ScreenLayout>
  );
}
