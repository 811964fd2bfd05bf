import { expect, joinOperation, offsetPosition, tapMap, test, zoomMapOut } from './support';

test('check 8: should draw a line to a target 1.5 km away and show its distance and MGRS', async ({
  openDevice,
  simulator,
}) => {
  await simulator.createOperation();
  const { page } = await openDevice({ callsign: 'Viper-1' });
  await joinOperation(page);
  await expect(page.getByTestId('own-marker')).toBeInViewport();
  await zoomMapOut(page, 4);

  await tapMap(page, offsetPosition(1200, 900));

  await expect(page.locator('.map-polyline').last()).toBeInViewport();
  // One pixel is 12 m at this zoom level.
  await expect(page.getByTestId('target-card')).toContainText(/1\.(48|49|50|51|52) km/);
  await expect(page.getByTestId('target-card')).toContainText(/33U VQ 4(29|30)\d\d 956\d\d/);
});

test('should update the distance when the player moves', async ({ openDevice, simulator }) => {
  await simulator.createOperation();
  const { page, setGps } = await openDevice({ callsign: 'Viper-1' });
  await joinOperation(page);
  await expect(page.getByTestId('own-marker')).toBeInViewport();
  await tapMap(page, offsetPosition(100, 0));
  await expect(page.getByText(/^(99|100|101) m$/)).toBeVisible();

  await setGps(offsetPosition(25, 0));

  await expect(page.getByText(/^(74|75|76) m$/)).toBeVisible();
});
