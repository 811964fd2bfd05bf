import {
  expect,
  joinOperation,
  RED_ALPHA,
  test,
  waitForLivePosition,
  type Device,
} from './support';
import { raiseSos } from './support/sos';

let sender: Device;

test.beforeEach(async ({ openDevice, simulator }) => {
  await simulator.createOperation();
  sender = await openDevice({ callsign: 'Juno' });
  await joinOperation(sender.page);
  await waitForLivePosition(sender.page);
});

test('should deliver an SOS raised offline exactly once', async ({ openDevice, server }) => {
  const opponent = await openDevice({ callsign: 'Cobra-1', isBackgroundSharingEnabled: true });
  await joinOperation(opponent.page, { unit: RED_ALPHA });
  await opponent.setGps({ screen: 'off' });
  await sender.setOffline(true);
  await raiseSos(sender.page);
  await expect(sender.page.getByTestId('own-sos-banner')).toContainText('Sending');

  await sender.setOffline(false);

  await expect(sender.page.getByTestId('own-sos-banner')).toContainText('received');
  await expect.poll(() => opponent.readNotifications()).toMatchObject([{ title: 'SOS from Juno' }]);
  expect(await server.queryRows('SELECT id FROM alerts')).toHaveLength(1);
});

test('should deliver an unsent SOS after the app restarts', async ({ server }) => {
  await server.stopProcess();
  await raiseSos(sender.page);

  await sender.page.reload();
  await server.startProcess();

  await expect(sender.page.getByTestId('own-sos-banner')).toContainText('received');
});

test('should show an open SOS to a player who joins after a server restart', async ({
  openDevice,
  server,
}) => {
  await raiseSos(sender.page);
  await expect(sender.page.getByTestId('own-sos-banner')).toContainText('received');
  await server.stopProcess();
  await server.startProcess();

  const opponent = await openDevice({ callsign: 'Cobra-1' });
  await joinOperation(opponent.page, { unit: RED_ALPHA });

  await expect(opponent.page.getByTestId('sos-banner')).toContainText('SOS from Juno');
});
