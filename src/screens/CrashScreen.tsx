/** The error boundary's fallback. It renders outside the navigator. */

import type { JSX } from 'react';

import { BrandLayout } from '../components/brand';
import { ActionButton, StateMessage } from '../components/common';

export interface CrashScreenProps {
  onRestart: () => void;
}

export function CrashScreen({ onRestart }: CrashScreenProps): JSX.Element {
  return (
    <BrandLayout>
      <StateMessage
        icon="warning-outline"
        tone="danger"
        title="Something went wrong"
        message="Restart to carry on. You keep your callsign and your place in the operation."
      >
        <ActionButton label="Restart" icon="refresh" onPress={onRestart} />
      </StateMessage>
    </BrandLayout>
  );
}
