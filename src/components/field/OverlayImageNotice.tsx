/** Says over a map that the overlay's image is still downloading, or that its download failed. */

import type { JSX } from 'react';

import type { OverlayImageState } from '../../hooks/useOverlayImage';
import { MapBanner } from './MapBanner';
import { MapHint } from './MapHint';

export function OverlayImageNotice({
  status,
  progress,
  retry,
}: OverlayImageState): JSX.Element | null {
  if (status === 'failed') {
    return <MapBanner icon="layers" message="Couldn't load the field map" onRetry={retry} />;
  }
  if (status === 'loading') {
    const percentage = Math.round(100 * (progress ?? 0));
    return <MapHint icon="layers-outline" message={`Loading the field map · ${percentage}%`} />;
  }
  return null;
}
