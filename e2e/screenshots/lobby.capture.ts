import type { Page } from '@playwright/test';

import { buildOperationPage, buildOperationSummary, SERVER_TIME } from '../../src/tests/factories';
import {
  captureScreen,
  expect,
  getOperationRow,
  joinOperation,
  saveCallsign,
  test,
} from '../support';
import { raiseSos } from '../support/sos';

const LIST_URL = /\/operations\?/;

const TYPICAL_ROWS = [
  { name: 'Quarry Night Raid', commanderCallsign: 'Żubr', activeCount: 7, ageMinutes: 12 },
  { name: 'Pine Ridge', commanderCallsign: 'Viper-1', activeCount: 16, ageMinutes: 42 },
  {
    name: 'Sunday Skirmish',
    commanderCallsign: 'Mako',
    activeCount: 0,
    ageMinutes: 75,
    gameDay: { date: '2026-06-14', endsAt: '2026-06-14T22:00:00Z' },
  },
  { name: 'Iron Harvest', commanderCallsign: 'Kodiak', activeCount: 148, ageMinutes: 190 },
];

const WIDEST_CALLSIGN = 'W'.repeat(16);

const LONGEST_ROWS = [
  {
    name: 'Midsummer Border War at Black Forest XII',
    commanderCallsign: WIDEST_CALLSIGN,
    activeCount: 2000,
    ageMinutes: 0,
  },
  { name: 'W'.repeat(40), commanderCallsign: '狼王', activeCount: 0, ageMinutes: 59 },
  {
    name: 'Операция Северный ветер',
    commanderCallsign: 'Железнодорожники',
    activeCount: 1,
    ageMinutes: 4000,
  },
];

/** Opens the Lobby as `callsign` on a fixed list, whose ages and counts no new server can have. */
async function openLobbyWithRows(page: Page, callsign: string, rows: typeof TYPICAL_ROWS) {
  const items = rows.map(({ ageMinutes, ...fields }) =>
    buildOperationSummary({
      ...fields,
      id: fields.name,
      isCommander: fields.commanderCallsign === callsign,
      createdAt: new Date(Date.parse(SERVER_TIME) - ageMinutes * 60_000).toISOString(),
    })
  );
  await page.route(LIST_URL, (route) => route.fulfill({ json: buildOperationPage({ items }) }));
  await saveCallsign(page, callsign);
  await expect(page.getByText(`Active operations · ${rows.length}`)).toBeVisible();
}

test('list, then offline', async ({ openDevice }) => {
  const { page, setOffline } = await openDevice();
  await openLobbyWithRows(page, 'Viper-1', TYPICAL_ROWS);
  await captureScreen(page, 'lobby/list');

  await page.unroute(LIST_URL);
  await setOffline(true);
  await expect(page.getByText("You're offline")).toBeVisible();
  await captureScreen(page, 'lobby/offline');
});

test('longest names', async ({ openDevice }) => {
  const { page } = await openDevice();
  await openLobbyWithRows(page, WIDEST_CALLSIGN, LONGEST_ROWS);
  await captureScreen(page, 'lobby/longest-names');
});

test('loading, then a failed first load', async ({ openDevice }) => {
  const { page } = await openDevice();
  await page.emulateMedia({ reducedMotion: 'reduce' });
  // A handler that does nothing leaves the request pending.
  await page.route(LIST_URL, () => {});
  await saveCallsign(page, 'Viper-1');
  await expect(page.getByRole('progressbar', { name: 'Loading operations' })).toBeVisible();
  await captureScreen(page, 'lobby/loading');

  await page.route(LIST_URL, (route) => route.abort());
  await page.reload();
  await expect(page.getByText("Can't load operations")).toBeVisible();
  await captureScreen(page, 'lobby/load-failed');
});

test('empty, search result and no search result', async ({ openDevice, simulator }) => {
  const { page } = await openDevice({ callsign: 'Viper-1' });
  await expect(page.getByText('No active operations – create one.')).toBeVisible();
  await captureScreen(page, 'lobby/empty');

  await simulator.createOperation();
  await page.getByRole('searchbox').fill('pine');
  await expect(page.getByText('Results · 1')).toBeVisible();
  await captureScreen(page, 'lobby/search-result');

  await page.getByRole('searchbox').fill('Oak Hill');
  await expect(page.getByText('No operations found')).toBeVisible();
  await captureScreen(page, 'lobby/search-no-result');
});

test('location blocked', async ({ openDevice }) => {
  const { page, setGps } = await openDevice();
  await openLobbyWithRows(page, 'Viper-1', TYPICAL_ROWS);

  for (const [access, title, name] of [
    ['denied', 'Location is needed to play', 'lobby/location-denied'],
    ['approximate', 'Precise location is needed', 'lobby/location-approximate'],
    ['servicesOff', 'Location is turned off', 'lobby/location-services-off'],
  ] as const) {
    await setGps({ access });
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await captureScreen(page, name);
  }
});

test('operation ended', async ({ openDevice, simulator }) => {
  const operation = await simulator.createOperation();
  await simulator.createOperation({ name: 'Iron Harvest' });
  const { page } = await openDevice({ callsign: 'Viper-1' });
  await joinOperation(page);
  await expect(page.getByTestId('position-bar')).toContainText('Alpha');

  await simulator.endOperation(operation);

  await expect(page.getByText('Operation ended')).toBeVisible();
  await expect(getOperationRow(page, 'Iron Harvest')).toBeVisible();
  await captureScreen(page, 'lobby/operation-ended');
});

test('operation ended before an SOS was sent', async ({ openDevice, simulator }) => {
  const operation = await simulator.createOperation();
  const { page, setOffline } = await openDevice({ callsign: 'Viper-1' });
  await joinOperation(page);
  await expect(page.getByTestId('position-bar')).toContainText('Alpha');

  await setOffline(true);
  await raiseSos(page);
  await simulator.endOperation(operation);
  await setOffline(false);

  await expect(page.getByText('Your SOS was not sent')).toBeVisible();
  await captureScreen(page, 'lobby/operation-ended-sos-unsent');
});
