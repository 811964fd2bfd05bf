import type { JSX } from 'react';

import { colors } from '../../styles';
import { AlertBanner } from './AlertBanner';
import { SOS_CLEARED_TITLE } from './alertTitles';

export interface SosClearedBannerProps {
  onDismiss: () => void;
}

export function SosClearedBanner({ onDismiss }: SosClearedBannerProps): JSX.Element {
  return (
    <AlertBanner
      testID="sos-cleared-banner"
      color={colors.primaryRaised}
      icon="medkit"
      title={SOS_CLEARED_TITLE}
      summary="Still need help? Hold SOS again."
      dismissLabel="Dismiss notice"
      onDismiss={onDismiss}
    />
  );
}
