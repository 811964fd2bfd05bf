import type { Page, Response, WebSocket } from '@playwright/test';

import {
  expect,
  expectMarkerAt,
  getPlayerMarkers,
  joinOperation,
  offsetPosition,
  test,
} from './support';

const SELECT_PLAYER_STATE = 'SELECT state FROM players';

function waitForBackgroundUpdate(page: Page): Promise<Response> {
  return page.waitForResponse(
    (response) => response.request().method() === 'PUT' && response.url().endsWith('/position')
  );
}

test('should move the marker of a player who agreed to share with the screen off', async ({
  openDevice,
  simulator,
}) => {
  await simulator.createOperation();
  const viper = await openDevice({ callsign: 'Viper-1' });
  const ghost = await openDevice({
    callsign: 'Ghost',
    gps: offsetPosition(50, 30),
    isBackgroundSharingEnabled: null,
  });
  await joinOperation(viper.page);
  await joinOperation(ghost.page);
  await ghost.page.getByRole('button', { name: 'Share with screen off' }).click();

  await ghost.setGps({ screen: 'off', ...offsetPosition(70, 30) });

  await expectMarkerAt(viper.page, 'Ghost', offsetPosition(70, 30));
});

test.describe('with a presence timeout of 9 s', () => {
  test.use({
    serverSettings: { PRESENCE_TIMEOUT_SECONDS: '9', PRESENCE_CHECK_INTERVAL_SECONDS: '0.5' },
  });

  test('should keep a still player active beyond the presence timeout while sharing', async ({
    openDevice,
    simulator,
    server,
  }) => {
    await simulator.createOperation();
    const { page, setGps } = await openDevice({
      callsign: 'Ghost',
      isBackgroundSharingEnabled: true,
    });
    await joinOperation(page);

    await setGps({ screen: 'off' });
    // Updates are 5 s apart, so three of them span the 9 s timeout.
    await waitForBackgroundUpdate(page);
    await waitForBackgroundUpdate(page);
    await waitForBackgroundUpdate(page);

    expect(await server.queryRows(SELECT_PLAYER_STATE)).toEqual([{ state: 'active' }]);
  });

  test('should let a player who declined go stale with the screen off', async ({
    openDevice,
    simulator,
    server,
  }) => {
    await simulator.createOperation();
    const { page, setGps } = await openDevice({
      callsign: 'Ghost',
      isBackgroundSharingEnabled: null,
    });
    await joinOperation(page);
    await page.getByRole('button', { name: 'Not now' }).click();

    await setGps({ screen: 'off' });

    await expect
      .poll(() => server.queryRows(SELECT_PLAYER_STATE), { timeout: 20_000 })
      .toEqual([{ state: 'stale' }]);
  });
});

test('should close the socket while sharing with the screen off', async ({
  openDevice,
  simulator,
}) => {
  await simulator.addPlayer(await simulator.createOperation(), { callsign: 'Viper-1' });
  const { page, setGps } = await openDevice({
    callsign: 'Ghost',
    isBackgroundSharingEnabled: true,
  });
  const sockets: WebSocket[] = [];
  page.on('websocket', (socket) => sockets.push(socket));
  const countOpenSockets = () => sockets.filter((socket) => !socket.isClosed()).length;
  await joinOperation(page);
  await expect(getPlayerMarkers(page)).toHaveText(['Viper-1']);
  expect(countOpenSockets()).toBe(1);

  await setGps({ screen: 'off' });

  await expect.poll(countOpenSockets).toBe(0);
});

test('should show a teammate who joined while the screen was off', async ({
  openDevice,
  simulator,
}) => {
  const operation = await simulator.createOperation();
  const { page, setGps } = await openDevice({
    callsign: 'Ghost',
    isBackgroundSharingEnabled: true,
  });
  await joinOperation(page);
  await setGps({ screen: 'off' });
  await simulator.addPlayer(operation, { callsign: 'Viper-1' });

  await setGps({ screen: 'on' });

  await expect(getPlayerMarkers(page)).toHaveText(['Viper-1']);
});

test('should leave an operation that ends while the screen is off', async ({
  openDevice,
  simulator,
}) => {
  const operation = await simulator.createOperation();
  const { page, setGps } = await openDevice({
    callsign: 'Ghost',
    isBackgroundSharingEnabled: true,
  });
  await joinOperation(page);
  await setGps({ screen: 'off' });
  await waitForBackgroundUpdate(page);

  await simulator.endOperation(operation);

  await expect(page.getByText('Operation ended')).toBeVisible();
});
