/** Keeps the stub of `npm run dev:stub` compatible with the app. No other test uses it. */
import { expect, getOverlay, getPlayerMarkers, joinOperation, readOverlay, test } from './support';

test.use({ serverCommand: ['python', '-m', 'stub'], serverSettings: { PYTHONPATH: '../dev' } });

test('should show the players and the overlay that the stub replays', async ({ openDevice }) => {
  const { page } = await openDevice({ callsign: 'Juno' });

  await joinOperation(page, { password: 'any password' });

  await expect(page.getByTestId('position-bar')).toContainText(/live/i);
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
