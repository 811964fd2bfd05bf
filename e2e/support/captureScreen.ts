import { expect, type Page } from '@playwright/test';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '../../dev/setup/settings';
import { MAX_FONT_SCALE } from '../../src/styles/theme';
import { listAccessibilityViolations } from './accessibility';

export interface PhoneScreen {
  width: number;
  height: number;
  /** The safe-area insets of the status bar and the home indicator. */
  insets: { top: number; bottom: number; left?: number; right?: number };
  /** The factor by which the system setting enlarges text. */
  fontScale?: number;
}

export const SMALL_PHONE: PhoneScreen = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };
export const STANDARD_PHONE: PhoneScreen = {
  width: 390,
  height: 844,
  insets: { top: 47, bottom: 34 },
};

export const LARGE_TEXT_PHONE: PhoneScreen = { ...STANDARD_PHONE, fontScale: MAX_FONT_SCALE };

/**
 * Writes `screenshots/<name>-<width>x<height>.png` for each screen, then stays at the last one and
 * audits its accessibility.
 */
export async function captureScreen(
  page: Page,
  name: string,
  phoneScreens = [SMALL_PHONE, LARGE_TEXT_PHONE, STANDARD_PHONE]
): Promise<void> {
  for (const screen of phoneScreens) {
    await emulatePhoneScreen(page, screen);
    const suffix = `${screen.width}x${screen.height}${screen.fontScale ? '-large-text' : ''}`;
    await page.screenshot({
      path: path.join(PROJECT_DIRECTORY, `screenshots/${name}-${suffix}.png`),
      animations: 'disabled',
    });
  }
  expect.soft(await listAccessibilityViolations(page), `accessibility of ${name}`).toEqual([]);
}

export async function emulatePhoneScreen(
  page: Page,
  { width, height, insets, fontScale = 1 }: PhoneScreen
): Promise<void> {
  const devToolsSession = await page.context().newCDPSession(page);
  await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize({ width, height });
  await waitForLayout(page);
  await setFontScale(page, fontScale);
  await waitForLayout(page);
}

/** Scales text as the system setting does. Icons and map labels keep their size, as on a phone. */
async function setFontScale(page: Page, fontScale: number): Promise<void> {
  await page.evaluate((scale) => {
    // A finished animation overrides a style without changing the attribute that React manages.
    const id = 'font-scale';
    for (const animation of document.getAnimations()) {
      if (animation.id === id) animation.cancel();
    }
    if (scale === 1) return;
    // Children first, so that nested text does not inherit a size that is already scaled.
    for (const element of [...document.querySelectorAll('[dir], input, select')].reverse()) {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      if (fontFamily === 'ionicons' || element.closest('.leaflet-container')) continue;
      const scaled = {
        fontSize: `calc(${fontSize} * ${scale})`,
        lineHeight: lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`,
      };
      element.animate(scaled, { id, fill: 'forwards' });
    }
  }, fontScale);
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
