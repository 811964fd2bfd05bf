import { randomUUID } from 'node:crypto';

import { captureScreen, expect, offsetPosition, tapMap, test } from '../support';
import { captureFieldMap, captureMapSheet } from '../support/captureFieldMap';

const SHARED_MARKERS = [
  { kind: 'enemy', ...offsetPosition(45, 75) },
  { kind: 'objective', note: 'Radio in the east trench', ...offsetPosition(150, -10) },
  { kind: 'rally', ...offsetPosition(-70, -70) },
  { kind: 'danger', note: 'Open well', ...offsetPosition(-130, 20) },
];

test('shared markers and hit status', async ({ openCommanderDevice, simulator }) => {
  const operation = await simulator.createOperation();
  const operationUrl = `/operations/${operation.id}`;
  await simulator.addPlayer(operation, { callsign: 'Talon', position: offsetPosition(80, -15) });
  await simulator.addPlayer(operation, { callsign: 'Ghost', position: offsetPosition(20, -70) });
  const rook = await simulator.addPlayer(operation, {
    callsign: 'Rook',
    position: offsetPosition(-45, 20),
  });
  await rook.http.put(`${operationUrl}/players/me/hit-status`, { isHit: true });
  for (const marker of SHARED_MARKERS) {
    await rook.http.post(`${operationUrl}/shared-markers`, { id: randomUUID(), ...marker });
  }
  const { page, setOffline } = await openCommanderDevice(operation);
  await expect(page.getByTestId('shared-marker')).toHaveCount(SHARED_MARKERS.length);
  await tapMap(page, offsetPosition(115, 95));
  await captureFieldMap(page, 'map/shared-markers');

  await page.getByRole('button', { name: 'Mark for your force' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('3 on the quarry rim');
  await captureMapSheet(page, 'map/new-marker');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByText('Radio in the').click();
  await captureMapSheet(page, 'map/marker-card');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: "I'm hit" }).click();
  await expect(page.getByText('Your team sees you as hit')).toBeVisible();
  await captureFieldMap(page, 'map/hit');

  await rook.http.post(`${operationUrl}/alerts`, { id: randomUUID(), kind: 'sos' });
  await expect(page.getByTestId('sos-marker')).toBeVisible();
  await setOffline(true);
  await expect(page.getByText('OFFLINE')).toBeVisible();
  await captureFieldMap(page, 'map/sos-offline');

  await page.getByRole('button', { name: 'Info' }).click();
  await page.getByRole('button', { name: 'End Operation' }).click();
  await captureScreen(page, 'map/end-with-open-sos');
});
