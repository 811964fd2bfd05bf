import {
  expect,
  getPlayerMarkers,
  getScreenPoint,
  joinOperation,
  offsetPosition,
  RED_ALPHA,
  test,
  type Device,
} from './support';

let viper: Device;
let ghost: Device;

test.beforeEach(async ({ openDevice, simulator }) => {
  await simulator.createOperation();
  viper = await openDevice({ callsign: 'Viper-1' });
  ghost = await openDevice({ callsign: 'Ghost', gps: offsetPosition(50, 30) });
  await joinOperation(viper.page);
  await joinOperation(ghost.page);
});

test('should show a shared marker to the own force only, until a teammate deletes it', async ({
  openDevice,
}) => {
  const cobra = await openDevice({ callsign: 'Cobra-1' });
  await joinOperation(cobra.page, { unit: RED_ALPHA });
  const { x, y } = await getScreenPoint(viper.page, offsetPosition(110, -20));

  // The browser's map takes a right click as a long press.
  await viper.page.mouse.click(x, y, { button: 'right' });
  await viper.page.getByRole('textbox', { name: 'Note' }).fill('Sniper');
  await viper.page.getByRole('button', { name: 'Share marker' }).click();
  await ghost.page.getByText('Sniper · just now').click();
  await expect(cobra.page.getByTestId('shared-marker')).toHaveCount(0);

  await ghost.page.getByRole('button', { name: 'Delete marker' }).click();
  await expect(viper.page.getByTestId('shared-marker')).toHaveCount(0);
});

test('should show a teammate as hit until they are back in play', async () => {
  await viper.page.getByRole('button', { name: "I'm hit" }).click();
  await expect(getPlayerMarkers(ghost.page)).toContainText('Viper-1 · Hit');

  await viper.page.getByRole('button', { name: "I'm back in play" }).click();
  await expect(getPlayerMarkers(ghost.page)).toHaveText('Viper-1');
});
