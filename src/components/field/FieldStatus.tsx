/** The one most useful remark on the state of the map, if any. */

import type { JSX } from 'react';

import { isLinkInterrupted, type LinkStatus } from '../../core/location';
import { MapBanner } from './MapBanner';
import { MapHint } from './MapHint';

export interface FieldStatusProps {
  linkStatus: LinkStatus;
  hasOtherPlayers: boolean;
}

export function FieldStatus({ linkStatus, hasOtherPlayers }: FieldStatusProps): JSX.Element | null {
  if (isLinkInterrupted(linkStatus)) {
    return (
      <MapBanner
        icon={linkStatus === 'gpsLost' ? 'warning' : 'cloud-offline'}
        message="Position not sent – reconnecting"
      />
    );
  }

  if (linkStatus === 'live' && !hasOtherPlayers) {
    return <MapHint icon="people-outline" message="No teammates on the map yet" />;
  }
  return null;
}
