import { File } from 'expo-file-system';

import { imageCache } from '../imageCache';

const CONTENT = new Uint8Array([137, 80, 78, 71]).buffer;

describe('imageCache', () => {
  beforeEach(() => imageCache.deleteImagesExcept(null));

  it('should find a written image with its content', async () => {
    await imageCache.writeImage('first.png', CONTENT);

    const file = new File(await imageCache.findImage('first.png'));

    expect([...file.bytesSync()]).toEqual([137, 80, 78, 71]);
  });

  it('should not find an image whose write was interrupted', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(function () {
      this.create();
      throw new Error('No space left on device');
    });

    await expect(imageCache.writeImage('first.png', CONTENT)).rejects.toThrow('No space left');

    await expect(imageCache.findImage('first.png')).resolves.toBeNull();
  });

  it('should delete every image but the kept one', async () => {
    await imageCache.writeImage('first.png', CONTENT);
    const keptUri = await imageCache.writeImage('second.png', CONTENT);

    await imageCache.deleteImagesExcept('second.png');

    await expect(imageCache.findImage('first.png')).resolves.toBeNull();
    await expect(imageCache.findImage('second.png')).resolves.toBe(keptUri);
  });
});
