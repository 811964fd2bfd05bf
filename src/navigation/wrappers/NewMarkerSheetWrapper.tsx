/** Shares a new marker. The sheet stays open with its input until the server has stored it. */

import type { JSX } from 'react';

import { NewMarkerSheet } from '../../components/sharedMarker';
import type { Position } from '../../core/geo';
import type { SharedMarkerFormValues } from '../../core/sharedMarker';
import { useCommand } from '../../hooks/useCommand';
import { useOwnPlayer } from '../../hooks/useLiveOperation';
import { useOwnFix } from '../../hooks/useOwnFix';
import { useRequestId } from '../../hooks/useRequestId';
import type { Operation, SharedMarkerCreate } from '../../services/api/schema.generated';
import { createSharedMarker } from '../../services/api/sharedMarkers';
import { isJoinedOperation } from '../../state/sessionStore';
import { useSharedMarkerStore } from '../../state/sharedMarkerStore';

export interface NewMarkerSheetWrapperProps {
  operation: Operation;
  position: Position;
  onClose: () => void;
}

export function NewMarkerSheetWrapper({
  operation,
  position,
  onClose,
}: NewMarkerSheetWrapperProps): JSX.Element {
  const ownPlayer = useOwnPlayer();
  const ownFix = useOwnFix();
  const addSharedMarker = useSharedMarkerStore((state) => state.addSharedMarker);
  const { getRequestId } = useRequestId();
  const { send, isPending } = useCommand<SharedMarkerCreate>(
    async (apiClient, request) => {
      const marker = await createSharedMarker(apiClient, operation.id, request);
      if (isJoinedOperation(operation.id)) addSharedMarker(marker);
    },
    onClose,
    'Marker not shared.'
  );

  const handleShare = (values: SharedMarkerFormValues): void => {
    send({ id: getRequestId(values), ...position, ...values });
  };

  return (
    <NewMarkerSheet
      forceName={operation.forces.find(({ id }) => id === ownPlayer?.forceId)?.name ?? 'your force'}
      position={position}
      ownPosition={ownFix}
      isSharing={isPending}
      onShare={handleShare}
      onCancel={onClose}
    />
  );
}
