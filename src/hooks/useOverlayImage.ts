/** The local file of an overlay's image. Screens that show the same image share one download. */

import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { loadOverlayImage } from '../services/overlayImageFiles';
import { overlayImageKeys } from '../state/queryKeys';
import { useServices } from '../state/ServicesContext';

type OverlayImageStatus = 'none' | 'loading' | 'ready' | 'failed';

export interface OverlayImageState {
  status: OverlayImageStatus;
  /** Null unless `status` is `ready`. */
  uri: string | null;
  /** The downloaded fraction from 0 to 1, or null while it is unknown. */
  progress: number | null;
  retry: () => void;
}

export function useOverlayImage(overlay: { imagePath: string } | null): OverlayImageState {
  const services = useServices();
  const imagePath = overlay?.imagePath ?? null;
  const [progress, setProgress] = useState<number | null>(null);

  const {
    data: uri = null,
    isError,
    refetch,
  } = useQuery({
    queryKey: overlayImageKeys.detail(imagePath),
    queryFn:
      imagePath === null
        ? skipToken
        : ({ signal }) => {
            setProgress(null);
            return loadOverlayImage(services, imagePath, { signal, onProgress: setProgress });
          },
    staleTime: Infinity,
    // The file of an image that nothing shows may be deleted, so its URI is not kept.
    gcTime: 0,
  });

  function getStatus(): OverlayImageStatus {
    if (imagePath === null) return 'none';
    if (uri !== null) return 'ready';
    return isError ? 'failed' : 'loading';
  }

  return { status: getStatus(), uri, progress, retry: () => void refetch() };
}
