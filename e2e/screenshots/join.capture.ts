import { FORCE_COLORS } from '../../src/core/operation';
import {
  captureScreen,
  expect,
  getOperationRow,
  RED_ALPHA,
  submitJoinForm,
  test,
} from '../support';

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
    name: 'Operation Northern Thunder Weekend Games',
    commanderCallsign: 'Полковник Волков',
    forces: FORCE_COLORS.slice(0, 4).map(({ hex, defaultForceName }, forceIndex) => ({
      name: forceIndex === 0 ? 'WESTERN COMMONWEALTH' : defaultForceName,
      color: hex,
      units: Array.from({ length: 8 }, (_, unitIndex) => ({
        name: `Mechanized Platoon ${unitIndex + 1}`,
        password: 'armor',
      })),
    })),
  });
  const { page } = await openDevice({ callsign: 'Viper-1' });

  await getOperationRow(page, operation.name).click();
  await expect(page.getByRole('radio')).toHaveCount(4);
  await captureScreen(page, 'join/largest');
});

test('Join after the operation has ended', async ({ openDevice, simulator }) => {
  await simulator.createOperation();
  const { page } = await openDevice({ callsign: 'Viper-1' });
  await page.route('**/players', (route) =>
    route.fulfill({ status: 409, json: { code: 'operation_ended', detail: 'status is ended' } })
  );

  await submitJoinForm(page);
  await expect(page.getByText('Operation ended')).toBeVisible();
  await captureScreen(page, 'join/ended');
});
