import { expect, getOperationRow, joinOperation, RED_ALPHA, RED_BETA, test } from './support';

test('should update the active count of a unit as players join', async ({
  openDevice,
  simulator,
}) => {
  const operation = await simulator.createOperation();
  const { page } = await openDevice({ callsign: 'Viper-1' });
  await joinOperation(page);
  await page.getByRole('button', { name: 'Info' }).click();
  const redBetaRow = page.getByRole('group', { name: 'RED FORCE / Beta' });
  await expect(redBetaRow).toContainText('0 active');

  await simulator.addPlayer(operation, { callsign: 'Jackal', unit: RED_BETA });

  await expect(redBetaRow).toContainText('1 active');
});

test('check 12: should return every client to a Lobby without the ended operation', async ({
  openDevice,
  openCommanderDevice,
  simulator,
}) => {
  const commander = await openCommanderDevice(await simulator.createOperation());
  const player = await openDevice({ callsign: 'Cobra-1' });
  await joinOperation(player.page, { unit: RED_ALPHA });

  await commander.page.getByRole('button', { name: 'Info' }).click();
  await commander.page.getByRole('button', { name: 'End Operation' }).click();
  await commander.page.getByRole('button', { name: 'End', exact: true }).click();

  for (const { page } of [commander, player]) {
    await expect(page.getByText('Operation ended')).toBeVisible();
    await expect(page.getByText('No active operations – create one.')).toBeVisible();
    await expect(getOperationRow(page)).toBeHidden();
  }
});
