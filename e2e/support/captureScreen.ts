import type { Page } from '@playwright/test';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '../../dev/setup/settings';

export interface PhoneScreen {
  width: number;
  height: number;
  /** The safe-area insets of the status bar and the home indicator. */
  insets: { top: number; bottom: number; left?: number; right?: number };
}

export const SMALL_PHONE: PhoneScreen = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };
export const STANDARD_PHONE: PhoneScreen = {
  width: 390,
  height: 844,
  insets: { top: 47, bottom: 34 },
};

/** Writes `screenshots/<name>-<width>x<height>.png` for each screen, and stays at the last size. */
export async function captureScreen(
  page: Page,
  name: string,
  phoneScreens = [SMALL_PHONE, STANDARD_PHONE]
): Promise<void> {
  const devToolsSession = await page.context().newCDPSession(page);
  for (const { width, height, insets } of phoneScreens) {
    await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize({ width, height });
    await waitForLayout(page);
    await page.screenshot({
      path: path.join(PROJECT_DIRECTORY, `screenshots/${name}-${width}x${height}.png`),
      animations: 'disabled',
    });
  }
}

/** The app learns of new insets from the end of a CSS transition, and lays out in later frames. */
async function waitForLayout(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    const finiteAnimations = document
      .getAnimations()
      .filter((animation) => animation.effect?.getTiming().iterations !== Infinity);
    await Promise.allSettled([
      document.fonts.ready,
      ...finiteAnimations.map((animation) => animation.finished),
      ...Array.from(document.images, (image) => image.decode()),
    ]);
    for (let frameIndex = 0; frameIndex < 5; frameIndex += 1) {
      await new Promise(requestAnimationFrame);
    }
  });
}
