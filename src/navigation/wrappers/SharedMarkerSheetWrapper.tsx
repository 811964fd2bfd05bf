/** Keeps a shared marker's card live. It closes when the marker is deleted or expires. */

import { useEffect, type JSX } from 'react';

import { SharedMarkerSheet, type SharedMarkerSheetProps } from '../../components/sharedMarker';
import { useCommand } from '../../hooks/useCommand';
import { useOwnPlayer } from '../../hooks/useLiveOperation';
import { useOwnFix } from '../../hooks/useOwnFix';
import { useServerNow } from '../../hooks/useServerNow';
import { useSharedMarkers } from '../../hooks/useSharedMarkers';
import { deleteSharedMarker } from '../../services/api/sharedMarkers';
import { useSharedMarkerStore } from '../../state/sharedMarkerStore';

export interface SharedMarkerSheetWrapperProps extends Pick<
  SharedMarkerSheetProps,
  'onSetTarget' | 'onClose'
> {
  operationId: string;
  markerId: string;
}

export function SharedMarkerSheetWrapper({
  operationId,
  markerId,
  onSetTarget,
  onClose,
}: SharedMarkerSheetWrapperProps): JSX.Element | null {
  const nowMs = useServerNow();
  const marker = useSharedMarkers(nowMs).find(({ id }) => id === markerId);
  const ownPlayer = useOwnPlayer();
  const ownFix = useOwnFix();
  const removeSharedMarker = useSharedMarkerStore((state) => state.removeSharedMarker);
  const deleteCommand = useCommand(
    (apiClient) => deleteSharedMarker(apiClient, operationId, markerId),
    () => removeSharedMarker(markerId),
    'Marker not deleted.'
  );

  useEffect(() => {
    if (!marker) onClose();
  }, [marker, onClose]);

  if (!marker) return null;
  return (
    <SharedMarkerSheet
      marker={marker}
      ownPosition={ownFix}
      nowMs={nowMs}
      deleteCommand={marker.forceId === ownPlayer?.forceId ? deleteCommand : undefined}
      onSetTarget={onSetTarget}
      onClose={onClose}
    />
  );
}
