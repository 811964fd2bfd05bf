/** `ImageCache` on expo-file-system, in the cache directory, which backups exclude. */

import { Directory, File, Paths } from 'expo-file-system';

import type { ImageCache } from './types';

/** The system may delete the directory at any time, so each operation creates it if missing. */
function openDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'overlay-images');
  directory.create({ idempotent: true });
  return directory;
}

export const imageCache: ImageCache = {
  async findImage(fileName) {
    const file = new File(openDirectory(), fileName);
    return file.exists ? file.uri : null;
  },

  async writeImage(fileName, content) {
    const directory = openDirectory();
    const temporaryFile = new File(directory, `${fileName}.tmp`);
    const file = new File(directory, fileName);
    temporaryFile.write(new Uint8Array(content));
    temporaryFile.moveSync(file, { overwrite: true });
    return file.uri;
  },

  async deleteImagesExcept(keptFileName) {
    for (const entry of openDirectory().list()) {
      if (entry.name !== keptFileName) {
        entry.delete();
      }
    }
  },
};
