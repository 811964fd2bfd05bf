import {
  expect,
  getOperationRow,
  getPlayerMarkers,
  joinOperation,
  offsetPosition,
  RED_ALPHA,
  test,
  type Device,
} from './support';
import { openPlayerCard } from './support/roster';

let commander: Device;
let cobra: Device;

test.beforeEach(async ({ openDevice, openCommanderDevice, simulator }) => {
  commander = await openCommanderDevice(await simulator.createOperation());
  cobra = await openDevice({ callsign: 'Cobra-1', gps: offsetPosition(50, 30) });
  await joinOperation(cobra.page, { unit: RED_ALPHA });
  await openPlayerCard(commander.page, RED_ALPHA, 'Cobra-1');
});

test('should show a moved player the new force', async () => {
  await commander.page.getByRole('button', { name: 'Move to another unit' }).click();
  await commander.page.getByRole('radio', { name: 'BLUE FORCE / Beta' }).click();
  await commander.page.getByRole('button', { name: 'Move', exact: true }).click();

  await expect(cobra.page.getByTestId('position-bar')).toContainText('BLUE FORCE / Beta');
  await expect(getPlayerMarkers(cobra.page)).toHaveText(['Overlord']);
});

test('should show every force to a marshal, until the role is withdrawn', async () => {
  const marshalSwitch = commander.page.getByRole('switch', { name: 'Marshal' });

  await marshalSwitch.click();
  await expect(getPlayerMarkers(cobra.page)).toHaveText(['Overlord']);

  await marshalSwitch.click();
  await expect(getPlayerMarkers(cobra.page)).toHaveCount(0);
});

test('should return a removed player to the Lobby', async () => {
  await commander.page.getByRole('button', { name: 'Remove player' }).click();
  await commander.page.getByRole('button', { name: 'Remove', exact: true }).click();

  await expect(cobra.page.getByRole('button', { name: 'Create Operation' })).toBeVisible();
  await expect(commander.page.getByText('Cobra-1')).toHaveCount(0);
});

test('should refuse a new player once the forces are locked', async ({ openDevice }) => {
  await commander.page.getByRole('button', { name: 'Close' }).click();
  await Promise.all([
    commander.page.waitForResponse((response) => response.request().method() === 'PATCH'),
    commander.page.getByRole('switch', { name: 'Lock forces' }).click(),
  ]);
  const { page } = await openDevice({ callsign: 'Rook' });

  await getOperationRow(page).click();

  await expect(page.getByText(/forces are locked/i)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Join', exact: true })).toHaveCount(0);
});
