/** Overlay images as local files. The native map cannot send the token, so it never loads a URL. */

import { runTransfer, type TransferOptions } from './api/transfer';
import type { Services } from './createServices';
import type { ImageCache } from './device/types';

/** The server gives each upload a new name, so a cached file is never outdated. */
function getFileName(imagePath: string): string {
  return imagePath.slice(imagePath.lastIndexOf('/') + 1);
}

/** Resolves to the URI of the cached file, downloading it first if necessary. */
export async function loadOverlayImage(
  { apiClient, device }: Services,
  imagePath: string,
  transferOptions: TransferOptions
): Promise<string> {
  const fileName = getFileName(imagePath);
  const cachedUri = await device.imageCache.findImage(fileName);
  if (cachedUri !== null) {
    return cachedUri;
  }
  const { data: content } = await runTransfer(
    (config) => apiClient.get<ArrayBuffer>(imagePath, { ...config, responseType: 'arraybuffer' }),
    transferOptions
  );
  return device.imageCache.writeImage(fileName, content);
}

export function deleteOverlayImagesExcept(
  imageCache: ImageCache,
  keptImagePath: string | null
): Promise<void> {
  return imageCache.deleteImagesExcept(keptImagePath === null ? null : getFileName(keptImagePath));
}
