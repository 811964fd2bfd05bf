import { useEffect, useState } from 'react';

import { useServices } from '../state/ServicesContext';
import { useIsForeground } from './useIsForeground';
import { useCurrentLocationAccess } from './useLocationAccess';

/** The compass reports noise many times a second, and each new value re-renders the caller. */
const HEADING_STEP_DEGREES = 5;

function roundHeading(headingDegrees: number): number {
  return (Math.round(headingDegrees / HEADING_STEP_DEGREES) * HEADING_STEP_DEGREES) % 360;
}

/**
 * Returns where the top of the phone points, in degrees clockwise from true north, or null if that
 * is unknown. Android supports one compass watcher, so only one caller may be enabled at a time.
 */
export function useHeading(isEnabled: boolean): number | null {
  const { device } = useServices();
  const isForeground = useIsForeground();
  const access = useCurrentLocationAccess();
  const [headingDegrees, setHeadingDegrees] = useState<number | null>(null);
  const isWatching = isEnabled && isForeground && access === 'granted';

  useEffect(() => {
    if (!isWatching) return;
    const watcher = device.location
      .watchHeading((degrees) => setHeadingDegrees(degrees === null ? null : roundHeading(degrees)))
      .catch(() => setHeadingDegrees(null));
    return () => void watcher.then((subscription) => subscription?.remove());
  }, [device, isWatching]);

  return isWatching ? headingDegrees : null;
}
