import {
  expect,
  expectMarkerAt,
  getPlayerMarkers,
  joinOperation,
  offsetPosition,
  test,
} from './support';

test.use({
  serverSettings: { PRESENCE_TIMEOUT_SECONDS: '8', PRESENCE_CHECK_INTERVAL_SECONDS: '1' },
});

test('should block the map and stop publishing until a revoked permission is restored', async ({
  openDevice,
  simulator,
}) => {
  await simulator.createOperation();
  const viper = await openDevice({ callsign: 'Viper-1' });
  const ghost = await openDevice({ callsign: 'Ghost', gps: offsetPosition(50, 30) });
  await joinOperation(viper.page);
  await joinOperation(ghost.page);
  await expect(getPlayerMarkers(viper.page)).toHaveCount(1);
  const blockingCard = ghost.page.getByText('Location is needed to play');

  await ghost.setGps({ access: 'denied' });

  await expect(blockingCard).toBeVisible();
  await expect(getPlayerMarkers(viper.page)).toHaveCount(0, { timeout: 20_000 });

  await ghost.setGps({ access: 'granted', ...offsetPosition(70, 30) });

  await expect(blockingCard).toBeHidden();
  await expectMarkerAt(viper.page, 'Ghost', offsetPosition(70, 30));
});
