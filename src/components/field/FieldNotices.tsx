/** The most urgent warning and the most useful hint about the state of the map. */

import type { JSX } from 'react';

import { isLinkInterrupted } from '../../core/location';
import type { FieldState } from '../../hooks/useFieldState';
import { MapBanner } from './MapBanner';
import { MapHint } from './MapHint';
import { OverlayImageNotice } from './OverlayImageNotice';

export interface FieldNoticeProps {
  field: FieldState;
}

export function FieldWarning({
  field: { linkStatus, overlayImage },
}: FieldNoticeProps): JSX.Element | null {
  if (isLinkInterrupted(linkStatus)) {
    return (
      <MapBanner
        icon={linkStatus === 'gpsLost' ? 'warning' : 'cloud-offline'}
        message="Position not sent – reconnecting"
      />
    );
  }
  return overlayImage.status === 'failed' ? <OverlayImageNotice {...overlayImage} /> : null;
}

export function FieldHint({ field }: FieldNoticeProps): JSX.Element | null {
  const { linkStatus, overlayImage, ownPlayer, otherPlayers, sosAlerts } = field;
  if (isLinkInterrupted(linkStatus)) return null;
  if (overlayImage.status === 'loading') return <OverlayImageNotice {...overlayImage} />;
  if (ownPlayer?.isHit) return <MapHint icon="skull" message="Your team sees you as hit" />;
  if (linkStatus === 'live' && otherPlayers.length === 0 && sosAlerts.length === 0) {
    return <MapHint icon="people-outline" message="No teammates on the map yet" />;
  }
  return null;
}
