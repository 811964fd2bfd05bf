/** Tells the sender how far their SOS has got. */

import { useState, type JSX } from 'react';

import type { OwnSos } from '../../hooks/useOwnSos';
import { AlertBanner, type CollapseProps } from './AlertBanner';
import { describeOwnSos } from './alertTitles';
import { BannerButton } from './BannerButton';
import { BannerConfirmation } from './BannerConfirmation';
import { BannerDetails } from './BannerDetails';

const DELIVERY_LIMITS =
  'It reaches only phones that are connected or sharing, and does not call emergency services.';

export interface OwnSosBannerProps extends CollapseProps {
  ownSos: OwnSos;
  onCancelSos: () => void;
}

export function OwnSosBanner({
  ownSos,
  onCancelSos,
  ...collapseProps
}: OwnSosBannerProps): JSX.Element {
  const [isConfirming, setIsConfirming] = useState(false);
  const bannerProps = { testID: 'own-sos-banner', ...describeOwnSos(ownSos) };
  if (ownSos.status === 'cancelling') return <AlertBanner {...bannerProps} />;

  const isPositionMissing = ownSos.status === 'received' && ownSos.alert.lat === null;
  const positionNote = isPositionMissing
    ? 'Your position follows when GPS finds it.'
    : 'It reveals your position to everyone.';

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
        <BannerDetails message={`${positionNote} ${DELIVERY_LIMITS}`}>
          <BannerButton label="Cancel SOS" onPress={() => setIsConfirming(true)} />
        </BannerDetails>
      )}
    </AlertBanner>
  );
}
