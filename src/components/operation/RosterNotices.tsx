/** What to know before reading the roster: why it may be incomplete, and who the marshals are. */

import type { JSX } from 'react';

import { ActionButton, Notice } from '../common';

export interface RosterNoticesProps {
  isOffline: boolean;
  hasLoadFailed: boolean;
  marshalCallsigns: readonly string[];
  onRetry: () => void;
}

export function RosterNotices({
  isOffline,
  hasLoadFailed,
  marshalCallsigns,
  onRetry,
}: RosterNoticesProps): JSX.Element {
  return (
    <>
      {isOffline && (
        <Notice
          icon="cloud-offline-outline"
          tone="warning"
          message="You're offline. This list may be out of date."
        />
      )}
      {!isOffline && hasLoadFailed && (
        <Notice
          icon="warning-outline"
          tone="warning"
          message="Couldn't load the other forces' players."
          action={<ActionButton label="Retry" variant="secondary" onPress={onRetry} />}
        />
      )}
      {marshalCallsigns.length > 0 && (
        <Notice
          icon="shield-checkmark"
          tone="action"
          message={`Marshals, who see every force: ${marshalCallsigns.join(', ')}`}
        />
      )}
    </>
  );
}
