import { captureScreen, expect, test } from '../support';
import { openCalibration } from '../support/calibration';

test('Jump to place', async ({ openCommanderDevice, simulator }) => {
  const { page } = await openCommanderDevice(await simulator.createOperation());
  await openCalibration(page);
  await page.getByRole('button', { name: 'Jump to place' }).click();

  for (const [query, expectedText, name] of [
    ['', 'Search works with no signal.', 'empty'],
    ['Springfield', 'Missouri, United States', 'results'],
    ['colonia ec', 'Colonia Ecológica', 'longest-names'],
    ['33U VQ 42192 94465', 'Go to position', 'coordinates'],
    ['Mirkwood', 'No place found', 'no-result'],
    ['https://maps.example/abc', "Links don't work here", 'link'],
    ['91, 14', 'Not a position yet', 'invalid-coordinates'],
  ]) {
    await page.getByRole('searchbox', { name: 'Jump to place' }).fill(query);
    await expect(page.getByText(expectedText).first()).toBeVisible();
    await captureScreen(page, `place-search/${name}`);
  }
});
