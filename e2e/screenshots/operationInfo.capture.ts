import {
  BLUE_BETA,
  captureScreen,
  expect,
  joinOperation,
  offsetPosition,
  RED_BETA,
  test,
} from '../support';

test.use({ serverSettings: { PRESENCE_TIMEOUT_SECONDS: '7' } });

test('Operation Info', async ({ openDevice, openCommanderDevice, simulator }) => {
  const operation = await simulator.createOperation();
  await simulator.addPlayer(operation, { callsign: 'Ghost' });
  await simulator.addPlayer(operation, { callsign: 'Talon', unit: BLUE_BETA });
  await simulator.addPlayer(operation, { callsign: 'Jackal', unit: RED_BETA });
  const sable = await simulator.addPlayer(operation, {
    callsign: 'Sable',
    position: offsetPosition(250, 300),
  });
  const commander = await openCommanderDevice(operation);
  sable.closeSocket();
  const player = await openDevice({ callsign: 'Viper-1', gps: offsetPosition(-40, 50) });
  await joinOperation(player.page);

  await player.page.getByRole('button', { name: 'Info' }).click();
  await expect(player.page.getByText('Last seen')).toBeVisible();
  await captureScreen(player.page, 'info/player');
  await player.page.getByRole('button', { name: 'Sable' }).click();
  await captureScreen(player.page, 'info/player-card-stale');
  await player.page.getByRole('button', { name: 'Close' }).click();
  await player.setOffline(true);
  await expect(player.page.getByText("You're offline")).toBeVisible();
  await captureScreen(player.page, 'info/offline');

  await commander.page.getByRole('button', { name: 'Info' }).click();
  await captureScreen(commander.page, 'info/commander');
  await commander.page.getByRole('button', { name: 'End Operation' }).click();
  await captureScreen(commander.page, 'info/end-confirmation');
});
