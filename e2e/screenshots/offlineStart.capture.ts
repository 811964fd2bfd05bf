import { captureScreen, expect, getOverlay, joinOperation, test } from '../support';
import { captureFieldMap } from '../support/captureFieldMap';

test('Offline start', async ({ openDevice, server, simulator }) => {
  const operation = await simulator.createOperation();
  await simulator.publishOverlay(operation);
  await simulator.addPlayer(operation, { callsign: 'Ghost' });
  const { page } = await openDevice({ callsign: 'Viper-1' });
  await joinOperation(page);
  await expect(getOverlay(page)).toBeVisible();

  await server.stopProcess();
  await page.reload();
  await expect(page.getByText('Position not sent')).toBeVisible();
  await captureFieldMap(page, 'offline-start/field-map');

  await page.getByRole('button', { name: 'Info' }).click();
  await captureScreen(page, 'offline-start/operation-info');
});
