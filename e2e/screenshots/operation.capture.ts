import {
  BLUE_BETA,
  captureScreen,
  DEMO_OPERATION,
  expect,
  joinOperation,
  offsetPosition,
  RED_BETA,
  test,
} from '../support';
import { openPlayerCard } from '../support/roster';
import { openUnlockForm, submitUnitPassword } from '../support/unlock';

test.use({ serverSettings: { LOCKOUT_SECONDS: '5', PRESENCE_TIMEOUT_SECONDS: '7' } });

test('Unlock Subgroup', async ({ openDevice, simulator }) => {
  const operation = await simulator.createOperation();
  await simulator.addPlayer(operation, { callsign: 'Jackal', unit: RED_BETA });
  await simulator.addPlayer(operation, { callsign: 'Ghost', position: offsetPosition(20, -60) });
  const { page } = await openDevice({ callsign: 'Viper-1' });
  await joinOperation(page);
  await openUnlockForm(page, RED_BETA);
  await captureScreen(page, 'map/unlock-list');

  await submitUnitPassword(page, 'rubi');
  await expect(page.getByText('Wrong password')).toBeVisible();
  await captureScreen(page, 'map/unlock-wrong-password');

  for (let attempt = 2; attempt <= 5; attempt += 1) await submitUnitPassword(page, 'rubi');
  await expect(page.getByText('Try again in')).toBeVisible();
  await captureScreen(page, 'map/unlock-locked');

  await submitUnitPassword(page, 'ruby');
  await expect(page.getByText('Unlocked', { exact: true })).toBeVisible();
  await captureScreen(page, 'map/unlock-unlocked');

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Jackal')).toBeVisible();
  await captureScreen(page, 'map/unlocked-unit');
});

test('Unlock Subgroup with nothing to unlock', async ({ openDevice, simulator }) => {
  await simulator.createOperation({ forces: DEMO_OPERATION.forces.slice(0, 1) });
  const { page } = await openDevice({ callsign: 'Viper-1' });
  await joinOperation(page);

  await page.getByRole('button', { name: 'Unlock' }).click();
  await captureScreen(page, 'map/unlock-empty');
});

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
  await captureScreen(player.page, 'map/info-player');
  await player.page.getByRole('button', { name: 'Sable' }).click();
  await captureScreen(player.page, 'map/player-card-stale');
  await player.page.getByRole('button', { name: 'Close' }).click();
  await player.setOffline(true);
  await expect(player.page.getByText("You're offline")).toBeVisible();
  await captureScreen(player.page, 'map/info-offline');

  await commander.page.getByRole('button', { name: 'Info' }).click();
  await captureScreen(commander.page, 'map/info-commander');
  await commander.page.getByRole('button', { name: 'End Operation' }).click();
  await captureScreen(commander.page, 'map/info-end-confirmation');
});

test("the commander's roster", async ({ openCommanderDevice, simulator }) => {
  const operation = await simulator.createOperation();
  const callsigns = ['Talon', 'Jackal', 'Juno', 'Cobra', 'Mako', 'Lynx', 'Nomad', 'Jaguar', 'Rook'];
  for (const [index, callsign] of callsigns.entries()) {
    await simulator.addPlayer(operation, {
      callsign,
      unit: index % 2 === 0 ? BLUE_BETA : RED_BETA,
    });
  }
  const { page } = await openCommanderDevice(operation);
  await openPlayerCard(page, BLUE_BETA, 'Talon');
  await page.getByRole('switch', { name: 'Marshal' }).click();
  await expect(page.getByText('Marshals, who see')).toBeVisible();
  await captureScreen(page, 'map/roster-player');

  await page.getByRole('button', { name: 'Move to another unit' }).click();
  await page.getByRole('radio', { name: 'RED FORCE / Alpha' }).click();
  await captureScreen(page, 'map/roster-move');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('group', { name: 'BLUE FORCE / Beta' }).click();
  await captureScreen(page, 'map/roster');

  await page.getByRole('searchbox').fill('ja');
  await captureScreen(page, 'map/roster-search');
  await page.getByRole('button', { name: 'Jackal' }).click();
  await captureScreen(page, 'map/roster-hidden-player');
  await page.getByRole('button', { name: 'Remove player' }).click();
  await captureScreen(page, 'map/roster-remove');
});
