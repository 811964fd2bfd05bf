import { buildOperationPage, buildOperationSummary } from '../../src/tests/factories';
import { captureScreen, expect, saveCallsign, test } from '../support';

test('crash', async ({ openDevice }) => {
  const { page } = await openDevice();
  // React throws when it renders an object as text.
  const items = [{ ...buildOperationSummary(), name: {} }];
  await page.route(/\/operations\?/, (route) =>
    route.fulfill({ json: { ...buildOperationPage(), items } })
  );
  await saveCallsign(page, 'Viper-1');
  await expect(page.getByRole('button', { name: 'Restart' })).toBeVisible();
  await captureScreen(page, 'app/crash');
});

test('missing settings', async ({ openDevice }) => {
  for (const [config, title, name] of [
    [{ apiUrl: null }, 'Server address missing', 'app/missing-api-url'],
    [{ hasMapsKey: false }, 'Google Maps key missing', 'app/missing-maps-key'],
  ] as const) {
    const { page } = await openDevice({ config });
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await captureScreen(page, name);
  }
});
