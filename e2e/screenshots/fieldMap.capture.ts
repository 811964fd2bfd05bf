import {
  BLUE_ALPHA,
  BLUE_BETA,
  expect,
  getOverlay,
  getPlayerMarkers,
  joinOperation,
  offsetPosition,
  tapMap,
  test,
  zoomMapOut,
} from '../support';
import { captureFieldMap, captureMapSheet } from '../support/captureFieldMap';

const TEAMMATES = [
  { callsign: 'Juno', position: offsetPosition(150, 10) },
  { callsign: 'Nomad', position: offsetPosition(115, -55) },
  { callsign: 'Talon', position: offsetPosition(80, 15) },
  { callsign: 'Ghost', position: offsetPosition(20, -60) },
  { callsign: 'Rook', position: offsetPosition(-40, 35) },
  { callsign: 'Mako', position: offsetPosition(-55, -30) },
];

/** Turning by the golden angle for each `index` spreads positions evenly around the start. */
function getSpiralPosition(index: number, radiusMeters: number) {
  return offsetPosition(radiusMeters * Math.cos(2.4 * index), radiusMeters * Math.sin(2.4 * index));
}

test('Field Map during a game', async ({ openDevice, simulator }) => {
  const operation = await simulator.createOperation();
  const { page, setGps, setOffline } = await openDevice({
    callsign: 'Viper-1',
    gps: { signal: 'lost', accuracyM: 22 },
  });
  await joinOperation(page);
  await expect(page.getByText('NO FIX')).toBeVisible();
  await captureFieldMap(page, 'map/waiting-for-gps');

  await setGps({ signal: 'available' });
  await expect(page.getByText('No teammates on the map yet')).toBeVisible();
  await captureFieldMap(page, 'map/alone');

  for (const teammate of TEAMMATES) await simulator.addPlayer(operation, teammate);
  await expect(getPlayerMarkers(page)).toHaveCount(TEAMMATES.length);
  await captureFieldMap(page, 'map/team');

  await page.getByText('Talon').click();
  await captureMapSheet(page, 'map/player-card');
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await tapMap(page, offsetPosition(110, 90));
  await expect(page.getByTestId('target-card')).toBeVisible();
  await captureFieldMap(page, 'map/target-meters');

  await page.getByRole('button', { name: 'Leave' }).click();
  await captureMapSheet(page, 'map/leave-confirmation');
  await page.getByRole('button', { name: 'Stay' }).click();

  await setOffline(true);
  await expect(page.getByText('OFFLINE')).toBeVisible();
  await captureFieldMap(page, 'map/offline');
  await setOffline(false);
  await expect(page.getByText('LIVE')).toBeVisible();

  await setGps({ access: 'denied' });
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await captureMapSheet(page, 'map/permission-revoked');
});

test('Field Map with an overlay', async ({ openDevice, simulator }) => {
  const operation = await simulator.createOperation();
  await simulator.publishOverlay(operation);
  for (const teammate of TEAMMATES) await simulator.addPlayer(operation, teammate);
  const { page } = await openDevice({ callsign: 'Viper-1' });
  await page.route('**/overlay/images/*', (route) => route.abort());
  await joinOperation(page);
  await expect(page.getByText('Loading the field map')).toBeVisible();
  await captureFieldMap(page, 'map/overlay-loading');

  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureFieldMap(page, 'map/overlay-failed');

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(getOverlay(page)).toBeVisible();
  await captureFieldMap(page, 'map/overlay-shown');

  await page.getByRole('button', { name: 'Show whole field' }).click();
  await captureFieldMap(page, 'map/overlay-whole-field');
});

test('Field Map with a distant target', async ({ openDevice, simulator }) => {
  await simulator.addPlayer(await simulator.createOperation(), {
    callsign: 'Juno',
    position: offsetPosition(150, -200),
  });
  const { page } = await openDevice({ callsign: 'Viper-1' });
  await joinOperation(page);
  await expect(page.getByText('LIVE')).toBeVisible();

  await zoomMapOut(page, 3);
  await tapMap(page, offsetPosition(800, 750));
  await expect(page.getByTestId('target-card')).toContainText('km');
  await captureFieldMap(page, 'map/target-kilometers');
});

test('Field Map after GPS is lost', async ({ openDevice, simulator }) => {
  await simulator.addPlayer(await simulator.createOperation(), { callsign: 'Juno' });
  const { page, setGps } = await openDevice({ callsign: 'Viper-1' });
  await joinOperation(page);
  await expect(page.getByText('LIVE')).toBeVisible();

  await setGps({ signal: 'failed' });
  await expect(page.getByText('GPS LOST')).toBeVisible();
  await captureFieldMap(page, 'map/gps-lost');
});

test('Field Map with 75 teammates at one spawn', async ({ openDevice, simulator }) => {
  const operation = await simulator.createOperation();
  for (let index = 1; index <= 75; index += 1) {
    await simulator.addPlayer(operation, {
      callsign: index % 12 === 0 ? `Alpha-${index}` : `Beta-${index}`,
      unit: index % 12 === 0 ? BLUE_ALPHA : BLUE_BETA,
      position: getSpiralPosition(index, 6 * Math.sqrt(index)),
    });
  }
  const { page } = await openDevice({ callsign: 'Viper-1' });
  await joinOperation(page);

  await expect(getPlayerMarkers(page)).toHaveCount(75);
  await captureFieldMap(page, 'map/spawn');
});

test('Field Map with 220 teammates', async ({ openDevice, simulator }) => {
  const operation = await simulator.createOperation();
  for (const teammate of TEAMMATES) await simulator.addPlayer(operation, teammate);
  for (let index = TEAMMATES.length; index < 220; index += 1) {
    await simulator.addPlayer(operation, {
      callsign: `Beta-${index}`,
      unit: BLUE_BETA,
      position: getSpiralPosition(index, 20 + index ** 2 / 200),
    });
  }
  const { page } = await openDevice({ callsign: 'Viper-1' });
  await joinOperation(page);

  await expect(page.getByTestId('cluster-marker').first()).toBeVisible();
  await captureFieldMap(page, 'map/clusters');
});

test('Field Map with the longest names', async ({ openDevice, simulator }) => {
  const unit = { force: 'NORTHERN COALITION X', unit: 'Mountain Recon Wolfs' };
  const operation = await simulator.createOperation({
    forces: [{ name: unit.force, color: '#1E7F45', units: [{ name: unit.unit }] }],
  });
  const callsigns = [
    'WWWWWWWWWWWWWWWW',
    'Широкий Жаворонк',
    '狼王狼王狼王狼王狼王狼王狼王狼王',
    'HOUND DOG HQ 008',
    'Żubr',
  ];
  for (const [index, callsign] of callsigns.entries()) {
    await simulator.addPlayer(operation, {
      callsign,
      unit,
      position: offsetPosition(115 - 45 * index, 25),
    });
  }
  const { page } = await openDevice({ callsign: 'Wolfram-Mammoth1', gps: { accuracyM: 120 } });
  await joinOperation(page, { unit });

  await expect(getPlayerMarkers(page)).toHaveCount(callsigns.length);
  await captureFieldMap(page, 'map/longest-names');
});
