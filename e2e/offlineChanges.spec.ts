/** The commander changes something while a player's phone is in airplane mode. */
import { findUnit, hashPassword } from '../dev/simulator/operationPlan';
import type { SimulatedPlayer } from '../dev/simulator/SimulatedPlayer';
import type { Operation } from '../src/services/api/schema.generated';
import {
  BLUE_BETA,
  expect,
  getPlayerMarkers,
  getReconnectingBanner,
  joinOperation,
  offsetPosition,
  RED_ALPHA,
  test,
  type Device,
} from './support';
import { unlockUnit } from './support/unlock';

const OWN_PLAYER_NUMBER = 3;

let operation: Operation;
let commander: SimulatedPlayer;
let device: Device;
let playerUrl: string;

async function runWhileOffline(sendRequest: () => Promise<unknown>): Promise<void> {
  await device.setOffline(true);
  await expect(getReconnectingBanner(device.page)).toBeVisible();
  await sendRequest();
  await device.setOffline(false);
}

test.beforeEach(async ({ openDevice, simulator }) => {
  operation = await simulator.createOperation();
  commander = simulator.getCommander(operation);
  playerUrl = `/operations/${operation.id}/players/${OWN_PLAYER_NUMBER}`;
  await simulator.addPlayer(operation, { callsign: 'Talon', unit: BLUE_BETA });
  await simulator.addPlayer(operation, {
    callsign: 'Jackal',
    unit: RED_ALPHA,
    position: offsetPosition(-60, -40),
  });
  device = await openDevice({ callsign: 'Cobra-1' });
  await joinOperation(device.page, { unit: RED_ALPHA });
  await expect(getPlayerMarkers(device.page)).toHaveText(['Jackal']);
});

test('should show only the new force after a move', async () => {
  const unitId = findUnit(operation, BLUE_BETA).id;

  await runWhileOffline(() => commander.http.patch(playerUrl, { unitId }));

  await expect(device.page.getByText('You are now in BLUE FORCE / Beta.')).toBeVisible();
  await expect(getPlayerMarkers(device.page)).toHaveText(['Talon']);
});

test('should return to the Lobby after a removal', async () => {
  await runWhileOffline(() => commander.http.delete(playerUrl));

  await expect(device.page.getByText('The commander removed you from Pine Ridge.')).toBeVisible();
});

test('should show every force only while the player is a marshal', async () => {
  await runWhileOffline(() => commander.http.patch(playerUrl, { isMarshal: true }));
  await expect(getPlayerMarkers(device.page)).toHaveCount(2);

  await runWhileOffline(() => commander.http.patch(playerUrl, { isMarshal: false }));
  await expect(getPlayerMarkers(device.page)).toHaveText(['Jackal']);
});

test('should lose an unlock after an edit renames the unit and changes its password', async () => {
  await unlockUnit(device.page, BLUE_BETA, 'blue');
  await expect(getPlayerMarkers(device.page)).toHaveCount(2);
  const salt = 'c'.repeat(32);
  const editedOperation = structuredClone(operation);
  Object.assign(findUnit(editedOperation, BLUE_BETA), {
    name: 'Recon',
    salt,
    passwordHash: hashPassword(salt, 'changed'),
  });

  await runWhileOffline(() =>
    commander.http.patch(`/operations/${operation.id}`, { forces: editedOperation.forces })
  );

  await expect(device.page.getByText('You no longer see BLUE FORCE / Recon')).toBeVisible();
  await expect(getPlayerMarkers(device.page)).toHaveText(['Jackal']);
});
