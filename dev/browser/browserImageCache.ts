import type { ImageCache } from '../../src/services/device/types';

function openCache(): Promise<Cache> {
  return caches.open('images');
}

export const browserImageCache: ImageCache = {
  findImage: async (fileName) => {
    const response = await (await openCache()).match(`/${fileName}`);
    return response ? URL.createObjectURL(await response.blob()) : null;
  },

  writeImage: async (fileName, content) => {
    await (await openCache()).put(`/${fileName}`, new Response(content));
    return URL.createObjectURL(new Blob([content]));
  },

  deleteImagesExcept: async (keptFileName) => {
    const cache = await openCache();
    for (const request of await cache.keys()) {
      if (!request.url.endsWith(`/${keptFileName}`)) {
        await cache.delete(request);
      }
    }
  },
};
