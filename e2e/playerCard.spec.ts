import { expect, getPlayerMarkers, joinOperation, offsetPosition, test } from './support';

test('should set a tapped teammate as the target', async ({ openDevice, simulator }) => {
  await simulator.addPlayer(await simulator.createOperation(), {
    callsign: 'Ghost',
    position: offsetPosition(80, 60),
  });
  const { page } = await openDevice({ callsign: 'Viper-1' });
  await joinOperation(page);

  await getPlayerMarkers(page).getByText('Ghost').click();
  await page.getByRole('button', { name: 'Set as target' }).click();

  await expect(page.getByTestId('target-card')).toContainText('100 m037° NE');
});

test.describe('with a short presence timeout', () => {
  test.use({
    serverSettings: { PRESENCE_TIMEOUT_SECONDS: '7', PRESENCE_CHECK_INTERVAL_SECONDS: '1' },
  });

  test('should lead to the last known position of a stale teammate', async ({
    openDevice,
    simulator,
  }) => {
    const ghost = await simulator.addPlayer(await simulator.createOperation(), {
      callsign: 'Ghost',
      position: offsetPosition(-80, 60),
    });
    const { page } = await openDevice({ callsign: 'Viper-1' });
    await joinOperation(page);
    await expect(getPlayerMarkers(page)).toHaveCount(1);
    ghost.closeSocket();
    await expect(getPlayerMarkers(page)).toHaveCount(0, { timeout: 20_000 });

    await page.getByRole('button', { name: 'Info' }).click();
    await page.getByRole('button', { name: 'Ghost, Last seen' }).click();
    await page.getByRole('button', { name: 'Set as target' }).click();

    await expect(page.getByTestId('target-card')).toContainText('100 m143° SE');
  });
});
