import {
  BLUE_ALPHA,
  expect,
  getOperationRow,
  getPlayerMarkers,
  joinOperation,
  offsetPosition,
  RED_ALPHA,
  RED_BETA,
  submitJoinForm,
  test,
} from './support';
import { emulatePhoneScreen } from './support/captureScreen';
import { KEYBOARD_OPEN_PHONES } from './support/keyboard';

test('check 4: should show "Wrong password" and write no player record', async ({
  openDevice,
  simulator,
  server,
}) => {
  await simulator.createOperation();
  const { page } = await openDevice({ callsign: 'Ghost' });

  await submitJoinForm(page, { unit: BLUE_ALPHA, password: 'incorrect' });

  await expect(page.getByText('Wrong password')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Join', exact: true })).toBeVisible();
  expect(await server.queryRows('SELECT * FROM players')).toEqual([]);
});

test('should scroll "Wrong password" clear of the keyboard', async ({ openDevice, simulator }) => {
  await simulator.createOperation();
  const { page } = await openDevice({ callsign: 'Ghost' });
  await getOperationRow(page).click();
  await page.getByLabel('Operation password').fill('incorrect');
  await emulatePhoneScreen(page, KEYBOARD_OPEN_PHONES[0]);

  await page.getByRole('button', { name: 'Join', exact: true }).click();

  await expect(page.getByText('Wrong password')).toBeInViewport({ ratio: 1 });
  await expect(page.getByLabel('Operation password')).toBeInViewport({ ratio: 1 });
});

test('check 5: should show two teammates to each other and count both in the Lobby', async ({
  openDevice,
  simulator,
}) => {
  await simulator.createOperation();
  const viper = await openDevice({ callsign: 'Viper-1' });
  const ghost = await openDevice({ callsign: 'Ghost', gps: offsetPosition(50, 30) });
  const observer = await openDevice({ callsign: 'Rook' });
  await joinOperation(viper.page);
  await submitJoinForm(ghost.page, { password: 'incorrect' });
  await expect(ghost.page.getByText('Wrong password')).toBeVisible();

  await ghost.page.getByRole('textbox', { name: 'Operation password' }).fill('pine');
  await ghost.page.getByRole('button', { name: 'Join', exact: true }).click();

  await expect(getPlayerMarkers(ghost.page)).toHaveText(['Viper-1']);
  await expect(getPlayerMarkers(viper.page)).toHaveText(['Ghost']);
  await expect(getOperationRow(observer.page)).toHaveAccessibleName(/, 2\splayers,/);
});

test('check 6: should show no BLUE marker to a RED player', async ({ openDevice, simulator }) => {
  const operation = await simulator.createOperation();
  await simulator.addPlayer(operation, { callsign: 'Ghost', unit: BLUE_ALPHA });
  const red = await openDevice({ callsign: 'Cobra-1' });
  const blue = await openDevice({ callsign: 'Viper-1' });
  await joinOperation(red.page, { unit: RED_ALPHA });
  await joinOperation(blue.page, { unit: BLUE_ALPHA });

  await simulator.addPlayer(operation, { callsign: 'Rook', unit: BLUE_ALPHA });
  await expect(getPlayerMarkers(blue.page)).toHaveText(['Ghost', 'Rook']);
  // Jackal is sent last, so his marker proves that the RED device has received every earlier batch.
  await simulator.addPlayer(operation, { callsign: 'Jackal', unit: RED_BETA });

  await expect(getPlayerMarkers(red.page)).toHaveText(['Jackal']);
});

test('should resume the Field Map after a restart', async ({ openDevice, simulator }) => {
  const operation = await simulator.createOperation();
  await simulator.addPlayer(operation, { callsign: 'Ghost' });
  const { page } = await openDevice({ callsign: 'Viper-1' });
  await joinOperation(page);

  await page.reload();

  await expect(getPlayerMarkers(page)).toHaveText(['Ghost']);
});
