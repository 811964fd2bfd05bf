import type { Page } from '@playwright/test';

import type { Position } from '../src/core/geo';
import { expect, getOverlay, test, type Device } from './support';
import { openCalibration, readNumberField, selectTab } from './support/calibration';

let commander: Device;

test.beforeEach(async ({ openCommanderDevice, simulator }) => {
  const operation = await simulator.createOperation();
  commander = await openCommanderDevice(operation);
  await simulator.publishOverlay(operation);
  await expect(getOverlay(commander.page)).toBeVisible();
  await openCalibration(commander.page);
});

async function jumpToPlace(page: Page, query: string, resultName: string): Promise<void> {
  await page.getByRole('button', { name: 'Jump to place' }).click();
  await page.getByRole('searchbox', { name: 'Jump to place' }).fill(query);
  await page.getByRole('button', { name: resultName }).first().click();
}

/** "Center on map" copies the camera's position into the fields, where it can be read. */
async function expectCameraAt(page: Page, { lat, lng }: Position): Promise<void> {
  await expect(async () => {
    await selectTab(page, 'Align');
    await page.getByRole('button', { name: 'Center on map' }).click();
    await selectTab(page, 'Position');
    expect(await readNumberField(page, 'Latitude')).toBeCloseTo(lat, 3);
    expect(await readNumberField(page, 'Longitude')).toBeCloseTo(lng, 3);
  }).toPass({ timeout: 10_000 });
}

test('should move the camera to a place found with no network', async () => {
  await commander.setOffline(true);

  await jumpToPlace(commander.page, 'zurich', 'Zürich, Zurich, Switzerland');

  await expectCameraAt(commander.page, { lat: 47.367, lng: 8.55 });
});

test('should move the camera to an MGRS reference', async () => {
  await jumpToPlace(commander.page, '04Q FJ 18417 56542', 'MGRS 04Q FJ 18417 56542');

  await expectCameraAt(commander.page, { lat: 21.3069, lng: -157.8583 });
});
