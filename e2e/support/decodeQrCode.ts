import type { Locator } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

/** Decodes the pixels that the element draws, as another phone's camera would. */
export async function decodeQrCode(locator: Locator): Promise<string> {
  const { data, width, height } = PNG.sync.read(await locator.screenshot());
  const code = jsQR(new Uint8ClampedArray(data), width, height);
  if (code === null) {
    throw new Error(`${locator} draws no readable QR code`);
  }
  return code.data;
}
