import type { Page } from '@playwright/test';

import {
  expect,
  expectMarkerAt,
  getOverlay,
  getReconnectingBanner,
  joinOperation,
  leaveOperation,
  offsetPosition,
  readOverlay,
  tapMap,
  test,
} from './support';

let page: Page;

function countCachedImages(): Promise<number> {
  return page.evaluate(async () => {
    const openCaches = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    return (await Promise.all(openCaches.map((cache) => cache.keys()))).flat().length;
  });
}

test.beforeEach(async ({ openDevice, server, simulator }) => {
  const operation = await simulator.createOperation();
  await simulator.publishOverlay(operation, { fileName: 'field-map-rotated.png', opacity: 0.6 });
  await simulator.addPlayer(operation, { callsign: 'Ghost', position: offsetPosition(-60, 40) });
  ({ page } = await openDevice({ callsign: 'Viper-1' }));
  await joinOperation(page);
  await expect(getOverlay(page)).toBeVisible();

  await server.stopProcess();
  await page.reload();
  await expect(getReconnectingBanner(page)).toBeVisible();
});

test('should start with a working Field Map while the server is unreachable', async () => {
  await expect(page.getByTestId('position-bar')).toContainText(/BLUE FORCE \/ Alpha.*33U VQ/);
  expect(await readOverlay(page)).toMatchObject({ opacity: 0.6, bearing: 32 });

  await tapMap(page, offsetPosition(100, 0));

  await expect(page.getByText(/^(99|100|101) m$/)).toBeVisible();
});

test('should reconnect automatically after an offline start', async ({ server }) => {
  await server.startProcess();

  await expect(getReconnectingBanner(page)).toBeHidden({ timeout: 20_000 });
  await expectMarkerAt(page, 'Ghost', offsetPosition(-60, 40));
});

test('should keep nothing of the operation on the device after Leave', async () => {
  await leaveOperation(page);

  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain('Pine Ridge');
  await expect.poll(countCachedImages).toBe(0);
});
