import {
  BLUE_ALPHA,
  BLUE_BETA,
  expect,
  expectMarkerAt,
  getPlayerMarkers,
  joinOperation,
  leaveOperation,
  offsetPosition,
  RED_ALPHA,
  test,
} from './support';
import { unlockUnit } from './support/unlock';

test('check 7: should show only the unlocked BLUE unit to a RED player', async ({
  openDevice,
  simulator,
}) => {
  const operation = await simulator.createOperation();
  await simulator.addPlayer(operation, {
    callsign: 'Ghost',
    unit: BLUE_ALPHA,
    position: offsetPosition(-60, 0),
  });
  const talon = await simulator.addPlayer(operation, { callsign: 'Talon', unit: BLUE_BETA });
  const { page } = await openDevice({ callsign: 'Cobra-1' });
  await joinOperation(page, { unit: RED_ALPHA });

  await unlockUnit(page, BLUE_BETA, 'blue');
  talon.setPosition({ ...offsetPosition(90, -30), accuracyM: 5 });

  await expectMarkerAt(page, 'Talon', offsetPosition(90, -30));
  await expect(getPlayerMarkers(page)).toHaveText(['Talon']);
});

test('should keep an unlock after a restart', async ({ openDevice, simulator }) => {
  await simulator.addPlayer(await simulator.createOperation(), {
    callsign: 'Talon',
    unit: BLUE_BETA,
  });
  const { page } = await openDevice({ callsign: 'Cobra-1' });
  await joinOperation(page, { unit: RED_ALPHA });
  await unlockUnit(page, BLUE_BETA, 'blue');

  await page.reload();

  await expect(getPlayerMarkers(page)).toHaveText(['Talon']);
});

test('should clear an unlock on Leave', async ({ openDevice, simulator }) => {
  const operation = await simulator.createOperation();
  await simulator.addPlayer(operation, { callsign: 'Talon', unit: BLUE_BETA });
  await simulator.addPlayer(operation, { callsign: 'Jackal', unit: RED_ALPHA });
  const { page } = await openDevice({ callsign: 'Cobra-1' });
  await joinOperation(page, { unit: RED_ALPHA });
  await unlockUnit(page, BLUE_BETA, 'blue');

  await leaveOperation(page);
  await joinOperation(page, { unit: RED_ALPHA });

  await expect(getPlayerMarkers(page)).toHaveText(['Jackal']);
});
