/** What the Lobby shows instead of rows: loading, offline, no search result, or no operations. */

import type { JSX } from 'react';

import { StateMessage } from '../common';
import { OperationListSkeleton } from './OperationListSkeleton';

export interface OperationListPlaceholderProps {
  appliedSearch: string;
  isLoading: boolean;
  isOffline: boolean;
}

export function OperationListPlaceholder({
  appliedSearch,
  isLoading,
  isOffline,
}: OperationListPlaceholderProps): JSX.Element {
  if (isOffline) {
    return (
      <StateMessage
        isCentered
        icon="cloud-offline-outline"
        title="Can't load operations"
        message="The list comes back as soon as the server answers."
      />
    );
  }
  if (isLoading) return <OperationListSkeleton />;
  if (appliedSearch !== '') {
    return (
      <StateMessage
        isCentered
        icon="search-outline"
        title="No operations found"
        message={`Nothing matches “${appliedSearch}”. Check the name with your organiser.`}
      />
    );
  }
  return (
    <StateMessage
      isCentered
      icon="map-outline"
      title="No active operations – create one."
      message="Joining a game? Scan the organiser's invite code or open their link."
    />
  );
}
