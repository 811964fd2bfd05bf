import type { JSX } from 'react';

import { colors } from '../../styles';
import { AlertBanner } from './AlertBanner';

export interface SosClearedBannerProps {
  onDismiss: () => void;
}

export function SosClearedBanner({ onDismiss }: SosClearedBannerProps): JSX.Element {
  return (
    <AlertBanner
      testID="sos-cleared-banner"
      color={colors.primaryRaised}
      icon="medkit"
      title="Game staff cleared your SOS"
      summary="Still need help? Hold SOS again."
      dismissLabel="Dismiss notice"
      onDismiss={onDismiss}
    />
  );
}
