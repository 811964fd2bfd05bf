/** Tells the sender how far their SOS has got. */

import { useState, type JSX } from 'react';

import { formatAcknowledgements } from '../../core/alerts';
import type { OwnSos } from '../../hooks/useOwnSos';
import { colors } from '../../styles';
import { ButtonRow } from '../common';
import { AlertBanner, type AlertBannerProps, type CollapseProps } from './AlertBanner';
import { BannerButton } from './BannerButton';
import { BannerConfirmation } from './BannerConfirmation';
import { BannerText } from './BannerText';

export interface OwnSosBannerProps extends CollapseProps {
  ownSos: OwnSos;
  onCancelSos: () => void;
}

function describeStatus(
  ownSos: OwnSos
): Pick<AlertBannerProps, 'color' | 'icon' | 'title' | 'summary'> {
  switch (ownSos.status) {
    case 'sending':
      return {
        color: colors.warningText,
        icon: 'hourglass',
        title: 'Sending your SOS…',
        summary: 'Not delivered yet. Keep Squadgrid open.',
      };
    case 'cancelling':
      return {
        color: colors.primaryRaised,
        icon: 'hourglass',
        title: 'Cancelling your SOS…',
        summary: 'Others may see it until you have signal.',
      };
    case 'received': {
      const acknowledgements = formatAcknowledgements(ownSos.alert);
      return acknowledgements === null
        ? {
            color: colors.danger,
            icon: 'medkit',
            title: 'SOS received by the server',
            summary: 'Nobody has acknowledged it yet.',
          }
        : {
            color: colors.success,
            icon: 'checkmark-circle',
            title: 'Your SOS has been seen',
            summary: acknowledgements,
          };
    }
  }
}

export function OwnSosBanner({
  ownSos,
  onCancelSos,
  ...collapseProps
}: OwnSosBannerProps): JSX.Element {
  const [isConfirming, setIsConfirming] = useState(false);
  const bannerProps = { testID: 'own-sos-banner', ...describeStatus(ownSos) };
  if (ownSos.status === 'cancelling') return <AlertBanner {...bannerProps} />;

  const isPositionMissing = ownSos.status === 'received' && ownSos.alert.lat === null;

  function handleConfirm(): void {
    setIsConfirming(false);
    onCancelSos();
  }

  return (
    <AlertBanner {...bannerProps} {...collapseProps}>
      {isConfirming ? (
        <BannerConfirmation
          question="Cancel your SOS? Nobody will be looking for you any more."
          confirmLabel="Yes, cancel it"
          onConfirm={handleConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      ) : (
        <>
          <BannerText>
            {isPositionMissing
              ? 'Your position follows when GPS finds it.'
              : 'It reveals your position to everyone.'}{' '}
            It reaches only phones that are connected or sharing, and does not call emergency
            services.
          </BannerText>
          <ButtonRow>
            <BannerButton label="Cancel SOS" onPress={() => setIsConfirming(true)} />
          </ButtonRow>
        </>
      )}
    </AlertBanner>
  );
}
