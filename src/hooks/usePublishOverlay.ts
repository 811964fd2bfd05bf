/** Publishes an overlay to all players, or removes it. */

import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { deleteOverlay, saveOverlay } from '../services/api/overlays';
import type { Overlay, OverlayUpdate } from '../services/api/schema.generated';
import { useLiveOperationStore } from '../state/liveOperationStore';
import { useServices } from '../state/ServicesContext';

export interface PublishVariables {
  /** Null removes the overlay. */
  update: OverlayUpdate | null;
  signal: AbortSignal;
}

export function usePublishOverlay(
  operationId: string
): UseMutationResult<Overlay | null, Error, PublishVariables> {
  const { apiClient } = useServices();
  const setOverlay = useLiveOperationStore((state) => state.setOverlay);

  return useMutation({
    mutationFn: async ({ update, signal }) => {
      if (update !== null) return saveOverlay(apiClient, operationId, update, signal);
      await deleteOverlay(apiClient, operationId, signal);
      return null;
    },
    onSuccess: (overlay) => setOverlay(overlay),
  });
}
