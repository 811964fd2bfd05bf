import { randomUUID } from 'node:crypto';

import {
  BLUE_ALPHA,
  captureScreen,
  DEMO_OPERATION,
  expect,
  joinOperation,
  offsetPosition,
  RED_ALPHA,
  STANDARD_PHONE,
  test,
} from '../support';
import { captureFieldMap, captureMapSheet } from '../support/captureFieldMap';
import { clickButton } from '../support/operationForms';

test('Sending an SOS', async ({ openDevice, simulator }) => {
  const operation = await simulator.createOperation();
  const alertsUrl = `/operations/${operation.id}/alerts`;
  const ghost = await simulator.addPlayer(operation, { callsign: 'Ghost' });
  const { page, setOffline } = await openDevice({ callsign: 'Viper-1' });
  await joinOperation(page);

  await clickButton(page, 'SOS');
  await captureMapSheet(page, 'sos/explanation');
  await clickButton(page, 'Close');
  await expect(page.getByText('SOS is for a real injury')).toBeHidden();

  await setOffline(true);
  await expect(page.getByText('Position not sent')).toBeVisible();
  await page.getByRole('button', { name: 'SOS', exact: true }).hover();
  await page.mouse.down();
  await expect(page.getByText('Keep holding')).toBeVisible();
  await captureScreen(page, 'sos/holding', [STANDARD_PHONE]);
  await expect(page.getByText('Sending your SOS')).toBeVisible();
  await page.mouse.up();
  await captureFieldMap(page, 'sos/sending');

  await setOffline(false);
  await expect(page.getByText('SOS received by the server')).toBeVisible({ timeout: 20_000 });
  await captureFieldMap(page, 'sos/sent');

  const { data } = await ghost.http.get(alertsUrl);
  await ghost.http.post(`${alertsUrl}/${data.alerts[0].id}/acknowledgements`);
  await expect(page.getByText('Acknowledged by Ghost')).toBeVisible();
  await clickButton(page, 'Cancel SOS');
  await captureFieldMap(page, 'sos/acknowledged-and-cancel-confirmation');

  const commander = simulator.getCommander(operation);
  await commander.joinOperation(operation, BLUE_ALPHA, DEMO_OPERATION.password);
  await commander.http.delete(`${alertsUrl}/${data.alerts[0].id}`);
  await expect(page.getByText('Game staff cleared your SOS')).toBeVisible();
  await captureFieldMap(page, 'sos/cleared');
});

test('Receiving an SOS', async ({ openCommanderDevice, simulator }) => {
  const operation = await simulator.createOperation();
  const alertsUrl = `/operations/${operation.id}/alerts`;
  const { page } = await openCommanderDevice(operation);
  const raiseRemoteSos = async (callsign: string, position: { lat: number; lng: number }) => {
    const { http } = await simulator.addPlayer(operation, { callsign, unit: RED_ALPHA, position });
    await http.post(alertsUrl, { id: randomUUID(), kind: 'sos', ...position });
    await expect(page.getByText(`SOS from ${callsign}`).last()).toBeVisible();
  };

  await raiseRemoteSos('Juno', offsetPosition(-70, 60));
  await captureFieldMap(page, 'sos/received');

  await clickButton(page, 'Set as target');
  await captureFieldMap(page, 'sos/received-as-target');

  await clickButton(page, 'Enter grid reference');
  await captureMapSheet(page, 'sos/received-over-sheet');
  await clickButton(page, 'Cancel');

  await raiseRemoteSos('Полковник Волков', offsetPosition(900, 800));
  const announcement = { id: randomUUID(), kind: 'announcement', message: 'Cease fire' };
  await simulator.getCommander(operation).http.post(alertsUrl, announcement);
  await expect(page.getByTestId('announcement-banner')).toBeVisible();
  await captureFieldMap(page, 'sos/received-several');

  await clickButton(page, 'Info');
  await captureScreen(page, 'sos/received-over-operation-info');
});
