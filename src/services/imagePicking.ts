/** Picks an image from the library and converts it to what the server accepts as an overlay. */

import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';

import { limitImageSize } from '../core/overlay';
import type { LocalFile } from './device/types';

const JPEG_QUALITY = 0.85;
const OPAQUE_MIME_TYPE = /^image\/(jpeg|heic|heif)$/;

export type PickedImage = Pick<ImagePickerAsset, 'uri' | 'mimeType'>;

/** Resolves to null if the user cancels. The system picker needs no permission. */
export async function pickImage(): Promise<PickedImage | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  return assets?.[0] ?? null;
}

/** Always re-encodes, which applies the EXIF orientation and drops metadata such as a GPS position. */
export async function encodeOverlayImage({ uri, mimeType = '' }: PickedImage): Promise<LocalFile> {
  // JPEG has no alpha channel, so it is used only for formats that have none either.
  const format = OPAQUE_MIME_TYPE.test(mimeType) ? SaveFormat.JPEG : SaveFormat.PNG;
  const context = ImageManipulator.manipulate(uri);
  const nativeObjects: { release(): void }[] = [context];
  try {
    // The picker's dimensions can precede the EXIF rotation; those of the rendered image follow it.
    let image = await context.renderAsync();
    nativeObjects.push(image);
    const size = limitImageSize(image.width, image.height);
    if (size.width < image.width || size.height < image.height) {
      image = await context.resize(size).renderAsync();
      nativeObjects.push(image);
    }
    const file = await image.saveAsync({ format, compress: JPEG_QUALITY });
    return { uri: file.uri, name: `overlay.${format}`, type: `image/${format}` };
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}
