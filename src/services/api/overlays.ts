/** Requests under /operations/{id}/overlay, all for the commander only. */

import type { AxiosInstance } from 'axios';

import type { Overlay, OverlayImage, OverlayUpdate } from './schema.generated';
import { runTransfer, type TransferOptions } from './transfer';

/** Stages the image: players see it only after `saveOverlay`. */
export async function uploadOverlayImage(
  apiClient: AxiosInstance,
  operationId: string,
  filePart: Blob,
  transferOptions: TransferOptions
): Promise<OverlayImage> {
  const form = new FormData();
  form.append('file', filePart);
  const { data } = await runTransfer(
    (config) =>
      apiClient.postForm<OverlayImage>(`/operations/${operationId}/overlay/image`, form, config),
    transferOptions
  );
  return data;
}

export async function saveOverlay(
  apiClient: AxiosInstance,
  operationId: string,
  { imagePath, centerLat, centerLng, widthMeters, opacity, rotationDeg }: OverlayUpdate,
  signal: AbortSignal
): Promise<Overlay> {
  const body = { imagePath, centerLat, centerLng, widthMeters, opacity, rotationDeg };
  const { data } = await apiClient.put<Overlay>(`/operations/${operationId}/overlay`, body, {
    signal,
  });
  return data;
}

export async function deleteOverlay(
  apiClient: AxiosInstance,
  operationId: string,
  signal: AbortSignal
): Promise<void> {
  await apiClient.delete(`/operations/${operationId}/overlay`, { signal });
}
