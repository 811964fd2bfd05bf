import { BLUE_BETA, captureScreen, expect, offsetPosition, RED_BETA, test } from '../support';
import { LARGEST_OPERATION, LARGEST_OPERATION_UNITS } from '../support/largestOperation';
import { openPlayerCard } from '../support/roster';

test("the commander's roster", async ({ openCommanderDevice, simulator }) => {
  const operation = await simulator.createOperation();
  const callsigns = ['Talon', 'Jackal', 'Juno', 'Cobra', 'Mako', 'Lynx', 'Nomad', 'Jaguar', 'Rook'];
  for (const [index, callsign] of callsigns.entries()) {
    await simulator.addPlayer(operation, {
      callsign,
      unit: index % 2 === 0 ? BLUE_BETA : RED_BETA,
    });
  }
  const { page } = await openCommanderDevice(operation);
  await openPlayerCard(page, BLUE_BETA, 'Talon');
  await page.getByRole('switch', { name: 'Marshal' }).click();
  await expect(page.getByText('Marshals, who see')).toBeVisible();
  await captureScreen(page, 'roster/player');

  await page.getByRole('button', { name: 'Move to another unit' }).click();
  await page.getByRole('radio', { name: 'RED FORCE / Alpha' }).click();
  await captureScreen(page, 'roster/move');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('group', { name: 'BLUE FORCE / Beta' }).click();
  await captureScreen(page, 'roster/list');

  await page.getByRole('searchbox').fill('wolf');
  await captureScreen(page, 'roster/search-no-result');
  await page.getByRole('searchbox').fill('ja');
  await captureScreen(page, 'roster/search');
  await page.getByRole('button', { name: 'Jackal' }).click();
  await captureScreen(page, 'roster/hidden-player');
  await page.getByRole('button', { name: 'Remove player' }).click();
  await captureScreen(page, 'roster/remove');
});

test('a roster that fails to load', async ({ openCommanderDevice, simulator }) => {
  const { page } = await openCommanderDevice(await simulator.createOperation());
  await page.route('**/players', (route) => route.abort());
  await page.getByRole('button', { name: 'Info' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'roster/load-failed');
});

test('150 players in 32 units with the longest names', async ({
  openCommanderDevice,
  simulator,
}) => {
  const [ownUnit, ...otherUnits] = LARGEST_OPERATION_UNITS;
  const operation = await simulator.createOperation({
    ...LARGEST_OPERATION,
    commanderCallsign: 'Железнодорожники',
  });
  for (const [index, callsign] of ['W'.repeat(16), '狼王', 'الصقر', 'Λύκος', 'Nguyễn'].entries()) {
    await simulator.addPlayer(operation, {
      callsign,
      unit: ownUnit,
      position: offsetPosition(1200 - index * 250, 300),
    });
  }
  for (let index = 0; index < 144; index += 1) {
    const player = await simulator.registerPlayer(`Raven-${index + 1}`);
    await player.createMembership(
      operation,
      otherUnits[index % otherUnits.length],
      LARGEST_OPERATION.password
    );
  }
  const { page } = await openCommanderDevice(operation, { unit: ownUnit });
  await page.getByRole('button', { name: 'Info' }).click();
  await expect(page.getByText('150 active')).toBeVisible();
  await captureScreen(page, 'roster/longest-names');

  await page.getByRole('button', { name: /^W{16},/ }).click();
  await captureScreen(page, 'roster/longest-names-player');
  await page.getByRole('button', { name: 'Move to another unit' }).click();
  await captureScreen(page, 'roster/longest-names-move');
});
