import type { Page } from '@playwright/test';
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

const GAME_DAY = addDays(Date.now(), 10);

/** Stops in the Structure Editor, before Save. */
async function fillOperationWithGameDay(page: Page): Promise<void> {
  await clickButton(page, 'Create Operation');
  await fillOperationDetails(page, 'Pine Ridge', 'pine');
  await clickButton(page, 'Game day, Not set');
  await page.getByLabel('Date').fill(format(GAME_DAY, 'yyyy-MM-dd'));
  await clickButton(page, 'Done');
  await clickButton(page, 'Next: forces and units');
}

test("should show the game day in another device's Lobby", async ({ openDevice }) => {
  const { page } = await openDevice({ callsign: 'Viper-1' });
  const player = await openDevice({ callsign: 'Cobra-1' });
  await fillOperationWithGameDay(page);

  await clickButton(page, 'Save');

  await expect(getOperationRow(player.page)).toContainText(format(GAME_DAY, 'EEE d MMM'));
});

test("should end the game day in the commander's time zone", async ({ openDevice }) => {
  const { page } = await openDevice({ callsign: 'Viper-1' });
  await fillOperationWithGameDay(page);
  const response = page.waitForResponse('**/operations');

  await clickButton(page, 'Save');

  const { endsAt } = (await (await response).json()).gameDay;
  expect(new Date(endsAt).toLocaleTimeString('en-GB', { timeZone: 'Europe/Prague' })).toBe(
    '23:59:59'
  );
});

test("should show a renamed force on a player's map", async ({
  openCommanderDevice,
  openDevice,
  simulator,
}) => {
  const { page } = await openCommanderDevice(await simulator.createOperation());
  const player = await openDevice({ callsign: 'Cobra-1' });
  await joinOperation(player.page, { unit: RED_ALPHA });

  await openEditOperation(page);
  await clickButton(page, 'Edit RED FORCE');
  await page.getByLabel('Force name').fill('MILITIA');
  await clickButton(page, 'Done');
  await clickButton(page, 'Save');

  await expect(player.page.getByTestId('position-bar')).toContainText('MILITIA / Alpha');
});

test('should hide an unlocked unit when its password changes', async ({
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
  await clickButton(page, 'Password set for Beta in BLUE FORCE');
  await page.getByLabel('Unit password').fill('cobalt');
  await clickButton(page, 'Done');
  await clickButton(page, 'Save');

  await expect(getPlayerMarkers(player.page)).toHaveCount(0);
});

test('should admit a player to an added unit with the new operation password', async ({
  openCommanderDevice,
  openDevice,
  simulator,
}) => {
  const { page } = await openCommanderDevice(await simulator.createOperation());
  await openEditOperation(page);
  await page.getByLabel('New operation password').fill('acorn');
  await clickButton(page, 'Add unit to RED FORCE');
  await clickButton(page, 'Save');
  await expect(page.getByText('Changes sent to all players')).toBeVisible();
  const player = await openDevice({ callsign: 'Mako' });

  await joinOperation(player.page, {
    unit: { force: 'RED FORCE', unit: 'Gamma' },
    password: 'acorn',
  });

  await expect(player.page.getByTestId('position-bar')).toContainText('RED FORCE / Gamma');
});
