import { findUnit } from '../../dev/simulator/operationPlan';
import { captureScreen, expect, joinOperation, RED_ALPHA, test } from '../support';

test('moved, then removed', async ({ openDevice, simulator }) => {
  const operation = await simulator.createOperation();
  const { http } = simulator.getCommander(operation);
  const playerUrl = `/operations/${operation.id}/players/1`;
  const { page } = await openDevice({ callsign: 'Viper-1' });
  await joinOperation(page);

  await http.patch(playerUrl, { unitId: findUnit(operation, RED_ALPHA).id, isMarshal: true });
  await expect(page.getByText('You are now in')).toBeVisible();
  await captureScreen(page, 'map/moved-to-another-force');

  await http.delete(playerUrl);
  await expect(page.getByText('Removed from the operation')).toBeVisible();
  await captureScreen(page, 'lobby/removed');
});
