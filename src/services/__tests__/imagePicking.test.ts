import { ImageManipulator } from 'expo-image-manipulator';

import { encodeOverlayImage } from '../imagePicking';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const PHOTO = { uri: 'file:///photo.jpg', mimeType: 'image/jpeg' };

function mockManipulator(width = 640, height = 480) {
  const image = {
    width,
    height,
    saveAsync: jest.fn(async () => ({ uri: 'file:///encoded' })),
    release: jest.fn(),
  };
  const context = {
    renderAsync: async () => image,
    resize: jest.fn(() => context),
    release: jest.fn(),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return { context, image };
}

describe('encodeOverlayImage', () => {
  it('should resize an image of 4096 x 3072 to 2048 x 1536', async () => {
    const { context } = mockManipulator(4096, 3072);

    await encodeOverlayImage(PHOTO);

    expect(context.resize).toHaveBeenCalledWith({ width: 2048, height: 1536 });
  });

  it('should not enlarge a small image', async () => {
    const { context } = mockManipulator(640, 480);

    await encodeOverlayImage(PHOTO);

    expect(context.resize).not.toHaveBeenCalled();
  });

  it.each([
    ['image/jpeg', 'jpeg'],
    ['image/heic', 'jpeg'],
    ['image/png', 'png'],
    ['image/webp', 'png'],
    [undefined, 'png'],
  ])('should encode %s as %s', async (mimeType, format) => {
    const { image } = mockManipulator();

    await encodeOverlayImage({ ...PHOTO, mimeType });

    expect(image.saveAsync).toHaveBeenCalledWith({ format, compress: 0.85 });
  });

  it('should release the native bitmap when saving fails', async () => {
    const { image } = mockManipulator();
    image.saveAsync.mockRejectedValue(new Error('disk full'));

    await expect(encodeOverlayImage(PHOTO)).rejects.toThrow('disk full');

    expect(image.release).toHaveBeenCalledTimes(1);
  });
});
