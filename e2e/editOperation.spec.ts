import { addDays, format } from 'date-fns';

import {
  BLUE_BETA,
  expect,
  getOperationRow,
  getPlayerMarkers,
  joinOperation,
  RED_ALPHA,
  test,
} from './support';
import { clickButton, fillOperationDetails, openEditOperation } from './support/operationForms';
import { unlockUnit } from './support/unlock';

test("should show the game day in another Lobby and end it in the commander's time zone", async ({
  openDevice,
}) => {
  const gameDay = addDays(Date.now(), 10);
  const { page } = await openDevice({ callsign: 'Viper-1' });
  const player = await openDevice({ callsign: 'Cobra-1' });

  await clickButton(page, 'Create Operation');
  await fillOperationDetails(page, 'Pine Ridge', 'pine');
  await clickButton(page, 'Game day, Not set');
  await page.getByLabel('Date').fill(format(gameDay, 'yyyy-MM-dd'));
  await clickButton(page, 'Done');
  await clickButton(page, 'Next: forces and units');
  const response = page.waitForResponse('**/operations');
  await clickButton(page, 'Save');

  await expect(getOperationRow(player.page)).toContainText(format(gameDay, 'EEE d MMM'));
  const { endsAt } = (await (await response).json()).gameDay;
  expect(new Date(endsAt).toLocaleTimeString('en-GB', { timeZone: 'Europe/Prague' })).toBe(
    '23:59:59'
  );
});

test('should apply a new name, a new unit and changed passwords to players', async ({
  openCommanderDevice,
  openDevice,
  simulator,
}) => {
  const operation = await simulator.createOperation();
  await simulator.addPlayer(operation, { callsign: 'Talon', unit: BLUE_BETA });
  const { page } = await openCommanderDevice(operation);
  const player = await openDevice({ callsign: 'Cobra-1' });
  await joinOperation(player.page, { unit: RED_ALPHA });
  await unlockUnit(player.page, BLUE_BETA, 'blue');
  await expect(getPlayerMarkers(player.page)).toHaveText(['Talon']);

  await openEditOperation(page);
  await page.getByLabel('New operation password').fill('acorn');
  await clickButton(page, 'Password set for Beta in BLUE FORCE');
  await page.getByLabel('Unit password').fill('cobalt');
  await clickButton(page, 'Done');
  await clickButton(page, 'Edit RED FORCE');
  await page.getByLabel('Force name').fill('MILITIA');
  await clickButton(page, 'Done');
  await clickButton(page, 'Add unit to MILITIA');
  await clickButton(page, 'Save');

  await expect(player.page.getByTestId('position-bar')).toContainText('MILITIA / Alpha');
  const newcomer = await openDevice({ callsign: 'Mako' });
  await joinOperation(newcomer.page, {
    unit: { force: 'MILITIA', unit: 'Gamma' },
    password: 'acorn',
  });
  await expect(getPlayerMarkers(player.page)).toHaveCount(1);
  await expect(player.page.getByLabel('Talon')).toBeHidden();
});
