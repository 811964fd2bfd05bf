/** Picks, encodes and stages an overlay image. After a failure, nothing changes and Retry is offered. */

import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { getErrorMessage, isTransientError } from '../services/api/errors';
import { uploadOverlayImage } from '../services/api/overlays';
import type { OverlayImage } from '../services/api/schema.generated';
import type { LocalFile } from '../services/device/types';
import { encodeOverlayImage, pickImage } from '../services/imagePicking';
import { useServices } from '../state/ServicesContext';
import { useAbortController } from './useAbortController';
import { useRetryToast } from './useRetryToast';

export interface OverlayUpload {
  /** True while the picker is open and while its image is encoded. */
  isPicking: boolean;
  /** The uploaded fraction from 0 to 1, or null while nothing uploads. */
  progress: number | null;
  chooseImage: () => void;
  cancelUpload: () => void;
}

export function useOverlayUpload(
  operationId: string,
  onUploaded: (image: OverlayImage, localUri: string) => void
): OverlayUpload {
  const { apiClient, device } = useServices();
  const { showFailure, hideFailure } = useRetryToast();
  const { createSignal, abortRequest } = useAbortController();
  const [progress, setProgress] = useState(0);

  const picking = useMutation({
    mutationFn: async () => {
      const image = await pickImage();
      return image && encodeOverlayImage(image);
    },
  });
  const uploading = useMutation({
    mutationFn: async ({ file, signal }: { file: LocalFile; signal: AbortSignal }) => {
      setProgress(0);
      const filePart = await device.createFilePart(file);
      return uploadOverlayImage(apiClient, operationId, filePart, {
        signal,
        onProgress: setProgress,
      });
    },
  });

  const uploadFile = (file: LocalFile): void => {
    hideFailure();
    uploading.mutate(
      { file, signal: createSignal() },
      {
        onSuccess: (image) => onUploaded(image, file.uri),
        // The server would refuse a rejected file again, so Retry then opens the picker.
        onError: (error) =>
          showFailure(
            `Upload failed. ${getErrorMessage(error)}`,
            isTransientError(error) ? () => uploadFile(file) : chooseImage
          ),
      }
    );
  };

  const chooseImage = (): void => {
    hideFailure();
    picking.mutate(undefined, {
      onSuccess: (file) => file && uploadFile(file),
      onError: () => showFailure("That image can't be read. Choose a JPEG or PNG.", chooseImage),
    });
  };

  function cancelUpload(): void {
    // Resetting first detaches the callbacks, so the abort shows no toast.
    uploading.reset();
    abortRequest();
  }

  return {
    isPicking: picking.isPending,
    progress: uploading.isPending ? progress : null,
    chooseImage,
    cancelUpload,
  };
}
