import {
  captureScreen,
  expect,
  getOperationRow,
  leaveOperation,
  RED_ALPHA,
  test,
  waitForFieldMap,
} from '../support';
import { LARGEST_OPERATION } from '../support/largestOperation';
import { clickButton } from '../support/operationForms';

test('Join', async ({ openDevice, simulator }) => {
  const operation = await simulator.createOperation();
  await simulator.addPlayer(operation, { callsign: 'Ghost' });
  await simulator.addPlayer(operation, { callsign: 'Rook' });
  await simulator.addPlayer(operation, { callsign: 'Mako', unit: RED_ALPHA });
  const { page } = await openDevice({ callsign: 'Viper-1' });

  const operationUrl = `**/operations/${operation.id}`;
  await page.route(operationUrl, (route) => route.abort());
  await page.route(
    operationUrl,
    async (route) => {
      await captureScreen(page, 'join/loading');
      await route.abort();
    },
    { times: 1 }
  );
  await getOperationRow(page).click();
  await expect(page.getByText("Couldn't load the operation")).toBeVisible({ timeout: 30_000 });
  await captureScreen(page, 'join/load-failed');

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();
  const joinButton = page.getByRole('button', { name: 'Join', exact: true });
  await expect(joinButton).toBeVisible();
  await captureScreen(page, 'join/ready');

  for (let attemptCount = 1; attemptCount <= 5; attemptCount += 1) {
    await page.getByLabel('Operation password').fill(`birch-${attemptCount}`);
    await joinButton.click();
    await expect(page.getByText('Wrong password')).toBeVisible();
    if (attemptCount === 1) await captureScreen(page, 'join/wrong-password');
  }
  await expect(page.getByText('Try again in')).toBeVisible();
  await captureScreen(page, 'join/locked');
});

test('Join with four forces and the longest names', async ({ openDevice, simulator }) => {
  const operation = await simulator.createOperation({
    ...LARGEST_OPERATION,
    commanderCallsign: 'Полковник Волков',
  });
  const { page } = await openDevice({ callsign: 'Viper-1' });

  await getOperationRow(page, operation.name).click();
  await expect(page.getByRole('radio')).toHaveCount(4);
  await captureScreen(page, 'join/largest');
});

test('Join after the operation has ended', async ({ openDevice, simulator }) => {
  const operation = await simulator.createOperation();
  const { page } = await openDevice({ callsign: 'Viper-1' });
  await getOperationRow(page).click();
  await expect(page.getByLabel('Operation password')).toBeVisible();

  await simulator.endOperation(operation);
  await expect(page.getByText('Operation ended')).toBeVisible();
  await captureScreen(page, 'join/ended');
});

test('Join by invite, with forces locked and after removal', async ({ openDevice, simulator }) => {
  const operation = await simulator.createOperation();
  const { http } = simulator.getCommander(operation);
  const operationUrl = `/operations/${operation.id}`;
  const { data: invites } = await http.get(`${operationUrl}/invites`);
  const { page, openLink } = await openDevice({ callsign: 'Viper-1' });

  await http.patch(operationUrl, { areForcesLocked: true });
  await getOperationRow(page).click();
  await expect(page.getByText('Forces are locked')).toBeVisible();
  await captureScreen(page, 'join/forces-locked');
  await clickButton(page, 'Return to Lobby');

  await http.patch(operationUrl, { areForcesLocked: false });
  await openLink(`squadgrid://invite/${invites.items[1].token}`);
  await expect(page.getByText("You're invited, so")).toBeVisible();
  await captureScreen(page, 'join/invited');
  await clickButton(page, 'Join');
  await leaveOperation(page);

  await http.patch(operationUrl, { areForcesLocked: true });
  await getOperationRow(page).click();
  await expect(page.getByText('You can return to your own force')).toBeVisible();
  await captureScreen(page, 'join/forces-locked-returning');
  await page.getByLabel('Operation password').fill('pine');
  await clickButton(page, 'Join');
  await waitForFieldMap(page);

  await http.delete(`${operationUrl}/players/1`);
  await getOperationRow(page).click();
  await expect(page.getByText("You can't rejoin")).toBeVisible();
  await captureScreen(page, 'join/removed');
});
