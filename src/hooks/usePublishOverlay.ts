/** Publishes an overlay to all players; publishing null removes it. */

import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { deleteOverlay, saveOverlay } from '../services/api/overlays';
import type { Overlay, OverlayUpdate } from '../services/api/schema.generated';
import { useLiveOperationStore } from '../state/liveOperationStore';
import { useServices } from '../state/ServicesContext';

export function usePublishOverlay(
  operationId: string
): UseMutationResult<Overlay | null, Error, OverlayUpdate | null> {
  const { apiClient } = useServices();
  const setOverlay = useLiveOperationStore((state) => state.setOverlay);

  return useMutation({
    mutationFn: async (update) => {
      if (update !== null) return saveOverlay(apiClient, operationId, update);
      await deleteOverlay(apiClient, operationId);
      return null;
    },
    onSuccess: (overlay) => setOverlay(overlay),
  });
}
