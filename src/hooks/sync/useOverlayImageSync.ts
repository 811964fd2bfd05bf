/** Keeps only the joined operation's overlay image on the phone, since it reveals the site. */

import { useEffect } from 'react';

import { deleteOverlayImagesExcept } from '../../services/overlayImageFiles';
import { useLiveOperationStore } from '../../state/liveOperationStore';
import { overlayImageKeys } from '../../state/queryKeys';
import { useServices } from '../../state/ServicesContext';

export function useOverlayImageSync(operationId: string | null): void {
  const { device, queryClient } = useServices();
  const isJoined = useLiveOperationStore((state) => state.connectionStatus === 'joined');
  const imagePath = useLiveOperationStore((state) => state.operation?.overlay?.imagePath ?? null);
  // False between a restart and the first snapshot, when the cached image may still be needed.
  const isOverlayKnown = useLiveOperationStore((state) => state.operation?.id === operationId);

  useEffect(() => {
    if (isOverlayKnown) {
      void deleteOverlayImagesExcept(device.imageCache, imagePath);
    }
  }, [device, imagePath, isOverlayKnown]);

  useEffect(() => {
    if (isJoined) {
      void queryClient.refetchQueries({
        queryKey: overlayImageKeys.all,
        predicate: ({ state }) => state.status === 'error',
      });
    }
  }, [queryClient, isJoined]);
}
