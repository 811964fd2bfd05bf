import type { Page } from '@playwright/test';

import { expect, getOverlay, joinOperation, readOverlay, tapMap, test } from './support';
import {
  chooseImage,
  EAST_JUNCTION,
  markPoint,
  openCalibration,
  readNumberField,
  saveCalibration,
  selectTab,
  tapImage,
  WEST_JUNCTION,
} from './support/calibration';
import { emulatePhoneScreen, SMALL_PHONE } from './support/captureScreen';

/** Returns the size of the drawn overlay's image and the alpha value of its top left pixel. */
function readOverlayImage(page: Page) {
  return getOverlay(page).evaluate(async (element: SVGImageElement) => {
    const bitmap = await createImageBitmap(await (await fetch(element.href.baseVal)).blob());
    const context = new OffscreenCanvas(1, 1).getContext('2d')!;
    context.drawImage(bitmap, 0, 0);
    return {
      width: bitmap.width,
      height: bitmap.height,
      alpha: context.getImageData(0, 0, 1, 1).data[3],
    };
  });
}

test('check 9: should show a player the saved overlay within 5 s', async ({
  openCommanderDevice,
  openDevice,
  simulator,
}) => {
  const { page } = await openCommanderDevice(await simulator.createOperation());
  const player = await openDevice({ callsign: 'Cobra-1' });
  await joinOperation(player.page);

  await openCalibration(page);
  await chooseImage(page, 'dev/fixtures/field-map.png');
  await selectTab(page, 'Position');
  await page.getByRole('textbox', { name: 'Latitude' }).fill('49.6');
  await page.getByRole('textbox', { name: 'Longitude' }).fill('14.2');
  await selectTab(page, 'Size and angle');
  await page.getByRole('textbox', { name: 'Width' }).fill('500');
  await selectTab(page, 'Align');
  // A click lands on the middle of the track.
  await page.getByRole('slider', { name: 'Opacity' }).click();
  await expect(getOverlay(player.page)).toBeHidden();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(getOverlay(player.page)).toBeVisible({ timeout: 5_000 });
  expect(await readOverlay(player.page)).toEqual({
    bounds: {
      north: expect.closeTo(49.6016843, 6),
      south: expect.closeTo(49.5983157, 6),
      east: expect.closeTo(14.2034651, 6),
      west: expect.closeTo(14.1965349, 6),
    },
    opacity: 0.5,
    bearing: 0,
  });
});

test('should resize the preview while a width is typed', async ({
  openCommanderDevice,
  simulator,
}) => {
  const operation = await simulator.createOperation();
  const { page } = await openCommanderDevice(operation);
  await simulator.publishOverlay(operation, { widthMeters: 800 });
  await openCalibration(page);
  await selectTab(page, 'Size and angle');
  const readDrawnWidth = async () => (await getOverlay(page).boundingBox())!.width;
  const initialWidth = await readDrawnWidth();

  await page.getByRole('textbox', { name: 'Width' }).fill('400');

  await expect.poll(async () => (await readDrawnWidth()) / initialWidth).toBeCloseTo(0.5, 1);
});

test('should draw the preview across most of a small phone', async ({
  openCommanderDevice,
  simulator,
}) => {
  const operation = await simulator.createOperation();
  const { page } = await openCommanderDevice(operation);
  await simulator.publishOverlay(operation);
  await emulatePhoneScreen(page, SMALL_PHONE);

  await openCalibration(page);

  await expect.poll(async () => (await getOverlay(page).boundingBox())?.width).toBeCloseTo(288, -1);
});

test('should fit the rotated map from two landmarks', async ({
  openCommanderDevice,
  simulator,
}) => {
  const { page } = await openCommanderDevice(await simulator.createOperation(), {
    gps: { lat: 49.6006, lng: 14.199 },
  });
  await openCalibration(page);
  await chooseImage(page, 'dev/fixtures/field-map-rotated.png');

  await page.getByRole('button', { name: 'Match 2 points' }).click();
  for (const { pixel, position } of [WEST_JUNCTION, EAST_JUNCTION]) {
    await page.getByRole('button', { name: 'Zoom in' }).click();
    await tapImage(page, pixel);
    await markPoint(page);
    await tapMap(page, position);
    await markPoint(page);
  }

  await selectTab(page, 'Position');
  // A tap is exact to one screen pixel, which is about 3 m at this zoom.
  expect(await readNumberField(page, 'Latitude')).toBeCloseTo(49.6, 4);
  expect(Math.abs((await readNumberField(page, 'Longitude')) - 14.2)).toBeLessThan(0.0001);
  await selectTab(page, 'Size and angle');
  expect(Math.abs((await readNumberField(page, 'Width')) - 800)).toBeLessThan(12);
  expect(Math.abs((await readNumberField(page, 'Angle')) - 32)).toBeLessThan(1);
});

test("should remove the overlay from a player's map", async ({
  openCommanderDevice,
  openDevice,
  simulator,
}) => {
  const operation = await simulator.createOperation();
  const { page } = await openCommanderDevice(operation);
  await simulator.publishOverlay(operation);
  const player = await openDevice({ callsign: 'Cobra-1' });
  await joinOperation(player.page);
  await expect(getOverlay(player.page)).toBeVisible();

  await openCalibration(page);
  await selectTab(page, 'Image');
  await page.getByRole('button', { name: 'Remove' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();

  await expect(getOverlay(player.page)).toBeHidden();
});

const IMAGE_CASES = [
  { fileName: 'oversize-4096.png', expected: { width: 2048, height: 1536 } },
  { fileName: 'exif-orientation-6-with-gps.jpg', expected: { width: 640, height: 480 } },
  { fileName: 'transparent-border.png', expected: { alpha: 0 } },
];

for (const { fileName, expected } of IMAGE_CASES) {
  test(`should publish ${fileName} with ${JSON.stringify(expected)}`, async ({
    openCommanderDevice,
    simulator,
  }) => {
    const { page } = await openCommanderDevice(await simulator.createOperation());
    await openCalibration(page);

    await chooseImage(page, `server/tests/fixtures/${fileName}`);
    await saveCalibration(page);

    expect(await readOverlayImage(page)).toMatchObject(expected);
  });
}
