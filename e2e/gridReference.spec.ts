import { expect, joinOperation, test } from './support';

test('should set the target from the digits of an MGRS reference', async ({
  openDevice,
  simulator,
}) => {
  await simulator.createOperation();
  const { page } = await openDevice({ callsign: 'Viper-1', gps: { lat: 49.6, lng: 14.2 } });
  await joinOperation(page);
  await expect(page.getByTestId('own-marker')).toBeInViewport();

  await page.getByRole('button', { name: 'Enter grid reference' }).click();
  await page.getByRole('textbox', { name: 'MGRS reference' }).fill('42192 95965');
  await page.getByRole('button', { name: 'Set target' }).click();

  await expect(page.getByTestId('target-card')).toContainText(/33U VQ 42192 95965.*1\.50 km/);
  await expect(page.getByTestId('target-marker')).toBeInViewport();
});
