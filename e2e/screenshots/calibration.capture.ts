import { captureScreen, expect, getOverlay, tapMap, test } from '../support';
import {
  chooseImage,
  EAST_JUNCTION,
  markPoint,
  openCalibration,
  selectTab,
  tapImage,
  WEST_JUNCTION,
} from '../support/calibration';
import { KEYBOARD_OPEN_PHONES } from '../support/keyboard';

test('Overlay upload', async ({ openCommanderDevice, simulator }) => {
  const { page } = await openCommanderDevice(await simulator.createOperation());
  await openCalibration(page);
  await captureScreen(page, 'calibration/no-image');

  await page.route('**/overlay/image', (route) => route.abort());
  await chooseImage(page, 'dev/fixtures/field-map-rotated.png');
  await expect(page.getByText('Upload failed')).toBeVisible({ timeout: 30_000 });
  await captureScreen(page, 'calibration/upload-failed');

  await page.unrouteAll();
  const devToolsSession = await page.context().newCDPSession(page);
  await devToolsSession.send('Network.enable');
  await devToolsSession.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: 60_000,
  });
  await chooseImage(page, 'dev/fixtures/field-map-rotated.png');
  await expect(page.getByText(/^[2-9]\d%$/)).toBeVisible({ timeout: 30_000 });
  await captureScreen(page, 'calibration/uploading');
});

test('Overlay Calibration', async ({ openCommanderDevice, simulator }) => {
  const operation = await simulator.createOperation();
  const { page } = await openCommanderDevice(operation);
  await simulator.publishOverlay(operation, { fileName: 'field-map-rotated.png' });
  await openCalibration(page);
  await expect(getOverlay(page)).toBeVisible();
  await captureScreen(page, 'calibration/editing');

  await selectTab(page, 'Image');
  await captureScreen(page, 'calibration/image');
  await page.getByRole('button', { name: 'Remove' }).click();
  await captureScreen(page, 'calibration/remove-confirmation');
  await page.getByRole('button', { name: 'Keep' }).click();

  await selectTab(page, 'Align');
  await page.getByRole('button', { name: 'Match 2 points' }).click();
  await captureScreen(page, 'calibration/match-1-image');
  await tapImage(page, WEST_JUNCTION.pixel);
  await markPoint(page);
  await tapMap(page, WEST_JUNCTION.position);
  await captureScreen(page, 'calibration/match-2-map');
  await markPoint(page);
  await page.getByRole('button', { name: 'Zoom in' }).click();
  await tapImage(page, { x: 770, y: 970 });
  await markPoint(page);
  await captureScreen(page, 'calibration/match-3-too-close');
  await page.getByRole('button', { name: 'Zoom out' }).click();
  await tapImage(page, EAST_JUNCTION.pixel);
  await markPoint(page);
  await tapMap(page, EAST_JUNCTION.position);
  await captureScreen(page, 'calibration/match-4-map');
  await markPoint(page);

  await selectTab(page, 'Size and angle');
  await captureScreen(page, 'calibration/size-and-angle');
  await page.getByRole('textbox', { name: 'Width' }).fill('20001');
  await captureScreen(page, 'calibration/keyboard', KEYBOARD_OPEN_PHONES);
  await captureScreen(page, 'calibration/invalid-value');

  await selectTab(page, 'Position');
  await captureScreen(page, 'calibration/position');
  await page.getByRole('textbox', { name: 'Longitude' }).fill('-157.858300');
  await captureScreen(page, 'calibration/image-out-of-view');

  await page.getByRole('button', { name: 'Back' }).click();
  await captureScreen(page, 'calibration/discard-confirmation');
});
