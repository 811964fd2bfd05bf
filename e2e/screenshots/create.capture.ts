import type { Page } from '@playwright/test';
import { addDays, format, nextSaturday } from 'date-fns';

import { captureScreen, expect, getOperationRow, test } from '../support';
import { KEYBOARD_OPEN_PHONES } from '../support/keyboard';
import { clickButton, fillOperationDetails, openEditOperation } from '../support/operationForms';

async function openStructureEditor(page: Page): Promise<void> {
  await clickButton(page, 'Create Operation');
  await fillOperationDetails(page, 'Pine Ridge', 'pine');
  await clickButton(page, 'Next: forces and units');
  await expect(page.getByText('Step 2 of 3')).toBeVisible();
}

test('Create Operation', async ({ openDevice }) => {
  const { page } = await openDevice({ callsign: 'Viper-1' });
  await clickButton(page, 'Create Operation');
  await captureScreen(page, 'create/empty');

  await clickButton(page, 'Next: forces and units');
  await captureScreen(page, 'create/missing-values');

  await fillOperationDetails(page, 'Operation Northern Thunder Autumn Weekend Game', 'abc', 'abd');
  await captureScreen(page, 'create/invalid-values');

  await fillOperationDetails(page, 'Pine Ridge', 'pinecone');
  await clickButton(page, 'Game day, Not set');
  await page.getByLabel('Date').fill(format(nextSaturday(addDays(Date.now(), 2)), 'yyyy-MM-dd'));
  await captureScreen(page, 'create/game-day');
  await clickButton(page, 'Done');
  await captureScreen(page, 'create/valid');

  await clickButton(page, 'Back');
  await captureScreen(page, 'create/discard-confirmation');
});

test("Structure Editor and the commander's unit pick", async ({ openDevice }) => {
  const { page } = await openDevice({ callsign: 'Viper-1' });
  await openStructureEditor(page);
  await captureScreen(page, 'structure/default');

  await clickButton(page, 'Edit BLUE FORCE');
  await captureScreen(page, 'structure/force-name-and-color');
  await clickButton(page, 'Cancel');

  await clickButton(page, 'Add unit to BLUE FORCE');
  await clickButton(page, 'Add unit to BLUE FORCE');
  await clickButton(page, 'Add unit to RED FORCE');
  await clickButton(page, 'Add password for Beta in BLUE FORCE');
  await page.getByLabel('Unit password').fill('bravo');
  await captureScreen(page, 'structure/keyboard', KEYBOARD_OPEN_PHONES);
  await captureScreen(page, 'structure/unit-password');
  await clickButton(page, 'Done');
  await captureScreen(page, 'structure/with-units');

  await clickButton(page, 'Delete BLUE FORCE');
  await captureScreen(page, 'structure/delete-confirmation');
  await clickButton(page, 'Keep');

  await page.route('**/operations', (route) => route.abort());
  await page.route(
    '**/operations',
    async (route) => {
      await captureScreen(page, 'structure/saving');
      await route.abort();
    },
    { times: 1 }
  );
  await clickButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible({ timeout: 30_000 });
  await captureScreen(page, 'structure/save-failed');

  await page.unrouteAll();
  await clickButton(page, 'Save');
  await expect(page.getByText('Step 3 of 3')).toBeVisible();
  await captureScreen(page, 'join/commander-unit-pick');

  await clickButton(page, 'Back');
  await getOperationRow(page).click();
  await expect(page.getByText('You command this operation')).toBeVisible();
  await captureScreen(page, 'join/commander-returning');
});

test('Structure Editor at 4 forces of 8 units', async ({ openDevice }) => {
  const { page } = await openDevice({ callsign: 'Viper-1' });
  await openStructureEditor(page);
  await clickButton(page, 'Add force');
  await clickButton(page, 'Add force');
  for (let unitCount = 0; unitCount < 32; unitCount += 1) {
    await page.getByRole('button', { name: 'Add unit' }).first().click();
  }
  await page.getByText('up to 4 forces').scrollIntoViewIfNeeded();
  await captureScreen(page, 'structure/largest-end');

  await clickButton(page, 'Rename Alpha in BLUE FORCE');
  await page.getByLabel('Unit name').fill('Разведывательный 2-й');
  await page.getByLabel('Unit password').fill('recon');
  await clickButton(page, 'Done');
  await clickButton(page, 'Rename Beta in BLUE FORCE');
  await page.getByLabel('Unit name').fill('第二偵察小隊');
  await clickButton(page, 'Done');
  await clickButton(page, 'Edit BLUE FORCE');
  await page.getByLabel('Force name').fill('red force');
  await clickButton(page, 'Done');
  await captureScreen(page, 'structure/duplicate-name');
  await page.getByLabel('Force name').fill('WESTERN COMMONWEALTH');
  await clickButton(page, 'Done');
  await page.getByText('only with its password').scrollIntoViewIfNeeded();
  await captureScreen(page, 'structure/largest');
});

test('Edit Operation', async ({ openCommanderDevice, simulator }) => {
  const operation = await simulator.createOperation();
  await simulator.addPlayer(operation, { callsign: 'Ghost' });
  const { page } = await openCommanderDevice(operation);
  await openEditOperation(page);
  await captureScreen(page, 'edit/default');

  await clickButton(page, 'Password set for Beta in BLUE FORCE');
  await captureScreen(page, 'edit/saved-unit-password');
  await clickButton(page, 'Cancel');

  await clickButton(page, 'Add unit to RED FORCE');
  await captureScreen(page, 'edit/structure');

  await clickButton(page, 'Back');
  await captureScreen(page, 'edit/discard-confirmation');
  await clickButton(page, 'Keep editing');

  await page.route(`**/operations/${operation.id}`, (route) => route.abort());
  await clickButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible({ timeout: 30_000 });
  await captureScreen(page, 'edit/save-failed');
});
