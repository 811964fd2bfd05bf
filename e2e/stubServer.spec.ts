/** Keeps the stub of `npm run dev:stub` compatible with the app. No other test uses it. */
import {
  expect,
  getOverlay,
  getPlayerMarkers,
  joinOperation,
  readOverlay,
  restartWithInvalidToken,
  test,
  waitForLivePosition,
} from './support';

test.use({ serverCommand: ['python', '-m', 'stub'], serverSettings: { PYTHONPATH: '../dev' } });

test('should show the players and the overlay that the stub replays', async ({ openDevice }) => {
  const { page } = await openDevice({ callsign: 'Juno' });

  await joinOperation(page, { password: 'any password' });

  await waitForLivePosition(page);
  await expect(getPlayerMarkers(page).and(page.getByLabel('Ghost'))).toBeVisible();
  expect(await readOverlay(page)).toMatchObject({ opacity: 0.6 });
});

test('should deliver the removal of an overlay that was uploaded to the stub', async ({
  simulator,
  openCommanderDevice,
}) => {
  const operation = await simulator.createOperation({ name: 'Night Raid' });
  const { page } = await openCommanderDevice(operation);
  await simulator.publishOverlay(operation);
  await expect(getOverlay(page)).toBeVisible();

  await simulator.removeOverlay(operation);

  await expect(getOverlay(page)).toBeHidden();
});

test('should return to the Lobby when an operation on the stub ends', async ({
  simulator,
  openCommanderDevice,
}) => {
  const operation = await simulator.createOperation({ name: 'Night Raid' });
  const { page } = await openCommanderDevice(operation);

  await simulator.endOperation(operation);

  await expect(page.getByText('Operation ended')).toBeVisible();
});

test('should replace a token that the stub did not issue', async ({ openDevice }) => {
  const { page } = await openDevice({ callsign: 'Juno' });
  await joinOperation(page);

  await restartWithInvalidToken(page);

  await waitForLivePosition(page);
});

test('should answer not_found for an operation that the stub does not hold', async ({
  simulator,
}) => {
  const player = await simulator.registerPlayer('Juno');

  await expect(player.getOperation(crypto.randomUUID())).rejects.toMatchObject({
    response: { status: 404, data: { code: 'not_found' } },
  });
});
