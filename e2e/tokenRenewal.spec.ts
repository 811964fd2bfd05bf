import {
  expect,
  getOperationRow,
  getPlayerMarkers,
  joinOperation,
  restartWithInvalidToken,
  test,
} from './support';

test('should list operations after the server refuses the stored token', async ({
  openDevice,
  simulator,
}) => {
  await simulator.createOperation();
  const { page } = await openDevice({ callsign: 'Viper-1' });
  await expect(getOperationRow(page)).toBeVisible();

  await restartWithInvalidToken(page);

  await expect(getOperationRow(page)).toBeEnabled();
});

test('should stay a member after the handshake refuses the stored token', async ({
  openDevice,
  simulator,
}) => {
  await simulator.addPlayer(await simulator.createOperation(), { callsign: 'Juno' });
  const { page } = await openDevice({ callsign: 'Viper-1' });
  await joinOperation(page);

  await restartWithInvalidToken(page);

  await expect(getPlayerMarkers(page)).toHaveText(['Juno']);
});
