/** The one most useful remark on the state of the map, if any. */

import type { JSX } from 'react';

import { isLinkInterrupted, type LinkStatus } from '../../core/location';
import type { OverlayImageState } from '../../hooks/useOverlayImage';
import { MapBanner } from './MapBanner';
import { MapHint } from './MapHint';
import { OverlayImageNotice } from './OverlayImageNotice';

export interface FieldStatusProps {
  linkStatus: LinkStatus;
  overlayImage: OverlayImageState;
  hasOtherPlayers: boolean;
}

export function FieldStatus({
  linkStatus,
  overlayImage,
  hasOtherPlayers,
}: FieldStatusProps): JSX.Element | null {
  if (isLinkInterrupted(linkStatus)) {
    return (
      <MapBanner
        icon={linkStatus === 'gpsLost' ? 'warning' : 'cloud-offline'}
        message="Position not sent – reconnecting"
      />
    );
  }

  if (overlayImage.status === 'loading' || overlayImage.status === 'failed') {
    return <OverlayImageNotice {...overlayImage} />;
  }
  if (linkStatus === 'live' && !hasOtherPlayers) {
    return <MapHint icon="people-outline" message="No teammates on the map yet" />;
  }
  return null;
}
