import {
  expect,
  expectMarkerAt,
  getOperationRow,
  getPlayerMarkers,
  getReconnectingBanner,
  joinOperation,
  leaveOperation,
  offsetPosition,
  test,
  type Device,
} from './support';

let viper: Device;
let ghost: Device;

test.beforeEach(async ({ openDevice, simulator }) => {
  await simulator.createOperation();
  viper = await openDevice({ callsign: 'Viper-1' });
  ghost = await openDevice({ callsign: 'Ghost', gps: offsetPosition(50, 30) });
  await joinOperation(viper.page);
  await joinOperation(ghost.page);
  await expect(getPlayerMarkers(viper.page)).toHaveText(['Ghost']);
});

test.describe('with a presence timeout of 10 s', () => {
  test.use({
    serverSettings: { PRESENCE_TIMEOUT_SECONDS: '10', PRESENCE_CHECK_INTERVAL_SECONDS: '1' },
  });

  test('check 10: should remove the marker and lower the count after a force-close', async ({
    openDevice,
  }) => {
    const observer = await openDevice({ callsign: 'Rook' });
    await expect(getOperationRow(observer.page)).toHaveAccessibleName(/, 2\splayers,/);

    await ghost.page.close();

    await expect(getPlayerMarkers(viper.page)).toHaveCount(0, { timeout: 20_000 });
    await expect(getOperationRow(observer.page)).toHaveAccessibleName(/, 1\splayer,/);
  });
});

test('check 11: should show the banner in airplane mode and publish again afterwards', async () => {
  await ghost.setOffline(true);
  await expect(getReconnectingBanner(ghost.page)).toBeVisible();
  await ghost.setGps(offsetPosition(70, 30));

  await ghost.setOffline(false);

  await expect(getReconnectingBanner(ghost.page)).toBeHidden();
  await expectMarkerAt(viper.page, 'Ghost', offsetPosition(70, 30));
});

test('should keep the markers of teammates while offline', async () => {
  await expect(getPlayerMarkers(ghost.page)).toHaveText(['Viper-1']);

  await ghost.setOffline(true);

  await expect(getReconnectingBanner(ghost.page)).toBeVisible();
  await expect(getPlayerMarkers(ghost.page)).toHaveText(['Viper-1']);
});

test('should show the banner while the GPS fails and publish again afterwards', async () => {
  await ghost.setGps({ signal: 'failed' });
  await expect(getReconnectingBanner(ghost.page)).toBeVisible();

  await ghost.setGps({ signal: 'available', ...offsetPosition(70, 30) });

  await expect(getReconnectingBanner(ghost.page)).toBeHidden();
  await expectMarkerAt(viper.page, 'Ghost', offsetPosition(70, 30));
});

test('should publish again after the server restarts', async ({ server }) => {
  await server.stopProcess();
  await expect(getReconnectingBanner(ghost.page)).toBeVisible();
  await ghost.setGps(offsetPosition(70, 30));

  await server.startProcess();

  await expect(getReconnectingBanner(ghost.page)).toBeHidden({ timeout: 20_000 });
  await expectMarkerAt(viper.page, 'Ghost', offsetPosition(70, 30));
});

test('should remove the marker of a player who leaves', async () => {
  await leaveOperation(ghost.page);

  await expect(getPlayerMarkers(viper.page)).toHaveCount(0);
});

test('should remove the marker of a player who left offline once the network returns', async () => {
  await ghost.setOffline(true);
  await leaveOperation(ghost.page);

  await ghost.setOffline(false);

  await expect(getPlayerMarkers(viper.page)).toHaveCount(0);
});
