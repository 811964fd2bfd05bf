import {
  captureScreen,
  DEMO_OPERATION,
  expect,
  joinOperation,
  offsetPosition,
  RED_BETA,
  test,
} from '../support';
import { LARGEST_OPERATION, LARGEST_OPERATION_UNITS } from '../support/largestOperation';
import { openUnlockForm, submitUnitPassword } from '../support/unlock';

test.use({ serverSettings: { LOCKOUT_SECONDS: '5' } });

test('Unlock Subgroup', async ({ openDevice, simulator }) => {
  const operation = await simulator.createOperation();
  await simulator.addPlayer(operation, { callsign: 'Jackal', unit: RED_BETA });
  await simulator.addPlayer(operation, { callsign: 'Ghost', position: offsetPosition(20, -60) });
  const { page } = await openDevice({ callsign: 'Viper-1' });
  await joinOperation(page);
  await openUnlockForm(page, RED_BETA);
  await captureScreen(page, 'unlock/list');

  await submitUnitPassword(page, 'rubi');
  await expect(page.getByText('Wrong password')).toBeVisible();
  await captureScreen(page, 'unlock/wrong-password');

  for (let attempt = 2; attempt <= 5; attempt += 1) await submitUnitPassword(page, 'rubi');
  await expect(page.getByText('Try again in')).toBeVisible();
  await captureScreen(page, 'unlock/locked');

  await submitUnitPassword(page, 'ruby');
  await expect(page.getByText('Unlocked', { exact: true })).toBeVisible();
  await captureScreen(page, 'unlock/unlocked');

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Jackal')).toBeVisible();
  await captureScreen(page, 'map/unlocked-unit');
});

test('Unlock Subgroup with nothing to unlock', async ({ openDevice, simulator }) => {
  await simulator.createOperation({ forces: DEMO_OPERATION.forces.slice(0, 1) });
  const { page } = await openDevice({ callsign: 'Viper-1' });
  await joinOperation(page);

  await page.getByRole('button', { name: 'Unlock' }).click();
  await captureScreen(page, 'unlock/empty');
});

test('Unlock Subgroup with the longest names, then offline', async ({ openDevice, simulator }) => {
  const { name } = await simulator.createOperation(LARGEST_OPERATION);
  const { page, setOffline } = await openDevice({ callsign: 'Viper-1' });
  await joinOperation(page, { operationName: name, unit: LARGEST_OPERATION_UNITS.at(-1) });
  await openUnlockForm(page, LARGEST_OPERATION_UNITS[0]);
  await captureScreen(page, 'unlock/longest-names');

  await setOffline(true);
  await page.getByRole('textbox', { name: 'Unit password' }).fill('ruby');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'unlock/offline');
});
