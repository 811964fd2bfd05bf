import type { Page } from '@playwright/test';

import { expect, getPlayerMarkers, offsetPosition, tapMap, test, type Device } from './support';
import { emulatePhoneScreen, SMALL_PHONE } from './support/captureScreen';
import {
  LANDSCAPE_PHONE,
  measureUncoveredFraction,
  SMALL_LANDSCAPE_PHONE,
} from './support/landscape';

let page: Page;
let setOffline: Device['setOffline'];

// The commander has the widest toolbar, and a target adds the largest panel.
test.beforeEach(async ({ openCommanderDevice, simulator }) => {
  const operation = await simulator.createOperation();
  await simulator.addPlayer(operation, { callsign: 'Ghost', position: offsetPosition(-40, 0) });
  ({ page, setOffline } = await openCommanderDevice(operation));
  await expect(getPlayerMarkers(page)).toHaveCount(1);
  await tapMap(page, offsetPosition(60, 40));
  await expect(page.getByTestId('target-card')).toBeVisible();
});

test('should leave 70% of a landscape screen to the map with a target and the offline banner', async () => {
  await setOffline(true);
  await expect(page.getByText('Position not sent')).toBeVisible();

  await emulatePhoneScreen(page, LANDSCAPE_PHONE);

  expect(await measureUncoveredFraction(page.locator('body'))).toBeGreaterThanOrEqual(0.7);
});

test('should keep every button inside the safe area in landscape', async () => {
  await emulatePhoneScreen(page, LANDSCAPE_PHONE);

  const rectangles = await page
    .locator('button')
    .evaluateAll((buttons) =>
      buttons.map((button): DOMRect => button.getBoundingClientRect().toJSON())
    );
  expect({
    left: Math.min(...rectangles.map(({ left }) => left)),
    right: Math.max(...rectangles.map(({ right }) => right)),
    bottom: Math.max(...rectangles.map(({ bottom }) => bottom)),
  }).toEqual({ left: 47, right: 797, bottom: 369 });
});

test("should leave Google's logo uncovered in both orientations", async () => {
  for (const screen of [LANDSCAPE_PHONE, SMALL_LANDSCAPE_PHONE, SMALL_PHONE]) {
    await emulatePhoneScreen(page, screen);

    await expect.poll(() => measureUncoveredFraction(page.getByTestId('map-logo'))).toBe(1);
  }
});
