/** Steps that a commander takes in Overlay Calibration. */
import { expect, type Page } from '@playwright/test';
import path from 'node:path';

import site from '../../dev/fixtures/site.json';
import { PROJECT_DIRECTORY } from '../../dev/setup/settings';
import type { Pixel } from '../../src/core/overlay';

const FIXTURE_WIDTH_PX = 2048;

function getRotatedMapLandmark(name: string) {
  const { lat, lng, pixels } = site.landmarks.find((landmark) => landmark.name === name)!;
  return { position: { lat, lng }, pixel: pixels['field-map-rotated.png'] };
}

export const WEST_JUNCTION = getRotatedMapLandmark('West track junction');
export const EAST_JUNCTION = getRotatedMapLandmark('East track junction');

export async function openCalibration(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Calibrate' }).click();
  await expect(page.getByTestId('calibration-map')).toBeVisible();
}

/** `filePath` is relative to the project. Does not wait for the upload. */
export async function chooseImage(page: Page, filePath: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose image' }).click();
  await (await fileChooser).setFiles(path.join(PROJECT_DIRECTORY, filePath));
}

export async function selectTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function saveCalibration(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Field map sent to all players')).toBeVisible();
}

async function getImagePoint(page: Page, pixel: Pixel): Promise<Pixel> {
  const { x, y, width } = (await page.getByTestId('landmark-image').boundingBox())!;
  const scale = width / FIXTURE_WIDTH_PX;
  return { x: x + pixel.x * scale, y: y + pixel.y * scale };
}

/** Taps `pixel` on the zoomable image and waits until it has moved under the crosshair. */
export async function tapImage(page: Page, pixel: Pixel): Promise<void> {
  const image = await page.getByTestId('landmark-image').elementHandle();
  await image!.waitForElementState('stable');
  const start = await getImagePoint(page, pixel);
  await page.mouse.click(start.x, start.y);

  const crosshair = (await page.getByTestId('crosshair').last().boundingBox())!;
  await expect(async () => {
    const { x, y } = await getImagePoint(page, pixel);
    const distance = Math.hypot(
      x - crosshair.x - crosshair.width / 2,
      y - crosshair.y - crosshair.height / 2
    );
    expect(distance).toBeLessThan(2);
  }).toPass({ timeout: 10_000 });
  await image!.waitForElementState('stable');
}

export async function markPoint(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Mark point' }).click();
}

export async function readNumberField(page: Page, name: string): Promise<number> {
  return Number(await page.getByRole('textbox', { name }).inputValue());
}
