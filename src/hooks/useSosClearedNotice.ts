/** Tells the sender when someone else clears their SOS, which would otherwise just disappear. */

import { useState } from 'react';

import type { OwnSos } from './useOwnSos';

export interface SosClearedNotice {
  isSosCleared: boolean;
  dismissNotice: () => void;
}

export function useSosClearedNotice(
  ownSos: OwnSos | null,
  isInOperation: boolean
): SosClearedNotice {
  const [lastStatus, setLastStatus] = useState<OwnSos['status'] | null>(null);
  const status = isInOperation ? (ownSos?.status ?? lastStatus) : null;
  if (status !== lastStatus) setLastStatus(status);

  return {
    // The sender's own cancellation passes through the status `cancelling`.
    isSosCleared: ownSos === null && status === 'received',
    dismissNotice: () => setLastStatus(null),
  };
}
