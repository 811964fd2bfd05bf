import { readFileSync } from 'node:fs';

import appConfig from '../../app.config';
import { buildOperationPage, buildOperationSummary } from '../../src/tests/factories';
import { captureScreen, expect, saveCallsign, test } from '../support';

// The splash screen is native, so this draws it from the options that the phone build uses.
test('splash', async ({ page }) => {
  const [, options] = appConfig.plugins!.find(([name]) => name === 'expo-splash-screen')!;
  const imageUrl = `data:image/png;base64,${readFileSync(options.image, 'base64')}`;
  const background = `url(${imageUrl}) center / ${options.imageWidth}px no-repeat ${options.backgroundColor}`;
  await page.setContent(`<html style="height: 100%; background: ${background}"></html>`);
  await captureScreen(page, 'app/splash');
});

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
