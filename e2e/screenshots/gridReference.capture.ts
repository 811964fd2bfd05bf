import { joinOperation, test } from '../support';
import { captureMapSheet } from '../support/captureFieldMap';

test('Target by grid reference', async ({ openDevice, simulator }) => {
  await simulator.createOperation();
  const { page } = await openDevice({ callsign: 'Viper-1' });
  await joinOperation(page);

  await page.getByRole('button', { name: 'Enter grid reference' }).click();
  await captureMapSheet(page, 'grid-reference/empty');

  const field = page.getByRole('textbox', { name: 'MGRS reference' });
  await field.fill('423 946');
  await captureMapSheet(page, 'grid-reference/digits-only');

  await field.fill('423 94');
  await field.press('Enter');
  await captureMapSheet(page, 'grid-reference/invalid');
});
