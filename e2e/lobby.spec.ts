import { BLUE_ALPHA, expect, getOperationRow, selectUnit, test, waitForFieldMap } from './support';

const EMPTY_LOBBY_TEXT = 'No active operations – create one.';

test('check 1: should open the Lobby after saving a callsign and after a restart', async ({
  openDevice,
}) => {
  const { page } = await openDevice();

  await page.getByRole('textbox', { name: 'Callsign' }).fill('Viper-1');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: 'Create Operation' })).toBeVisible();

  await page.reload();
  await expect(page.getByRole('button', { name: 'Create Operation' })).toBeVisible();
  await expect(page.getByText('Viper-1')).toBeVisible();
});

test('check 2: should show the empty state and the Create button in an empty Lobby', async ({
  openDevice,
}) => {
  const { page } = await openDevice({ callsign: 'Viper-1' });

  await expect(page.getByText(EMPTY_LOBBY_TEXT)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Create Operation' })).toBeEnabled();
});

test('check 3: should list a new operation on a second device with a count of 1', async ({
  openDevice,
}) => {
  const { page: commanderPage } = await openDevice({ callsign: 'Viper-1' });
  const { page: secondPage } = await openDevice({ callsign: 'Ghost' });
  await expect(secondPage.getByText(EMPTY_LOBBY_TEXT)).toBeVisible();

  await commanderPage.getByRole('button', { name: 'Create Operation' }).click();
  await commanderPage.getByRole('textbox', { name: 'Operation name' }).fill('Night Raid');
  await commanderPage.getByRole('textbox', { name: 'Operation password' }).fill('moonless');
  await commanderPage.getByRole('textbox', { name: 'Repeat password' }).fill('moonless');
  await commanderPage.getByRole('button', { name: 'Next: forces and units' }).click();
  await commanderPage.getByRole('button', { name: 'Add unit to BLUE FORCE' }).click();
  await commanderPage.getByRole('button', { name: 'Add unit to BLUE FORCE' }).click();
  await commanderPage.getByRole('button', { name: 'Save' }).click();
  await selectUnit(commanderPage, BLUE_ALPHA);
  await expect(commanderPage.getByRole('option')).toHaveText(['Alpha', 'Beta']);
  await commanderPage.getByRole('button', { name: 'Join', exact: true }).click();
  await waitForFieldMap(commanderPage);

  await expect(getOperationRow(secondPage, 'Night Raid')).toHaveAccessibleName(
    /^Night Raid, 1\splayer, commander Viper-1/
  );
});
