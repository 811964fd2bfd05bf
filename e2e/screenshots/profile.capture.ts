import { captureScreen, expect, joinOperation, test } from '../support';
import { KEYBOARD_OPEN_PHONES } from '../support/keyboard';
import { captureMapSheet } from '../support/captureFieldMap';

test('Callsign on first launch', async ({ openDevice }) => {
  const { page } = await openDevice();
  const callsignInput = page.getByRole('textbox', { name: 'Callsign' });
  await expect(callsignInput).toBeVisible();
  await captureScreen(page, 'callsign/empty');

  await callsignInput.fill('Viper_1');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'callsign/invalid');

  await callsignInput.fill('Viper-1');
  await expect(page.getByRole('alert')).toBeHidden();
  await captureScreen(page, 'callsign/valid');
  await captureScreen(page, 'callsign/keyboard-open', KEYBOARD_OPEN_PHONES);
});

test('Settings and its pages', async ({ openDevice }) => {
  const { page } = await openDevice({ callsign: 'Viper-1' });
  await page.getByRole('button', { name: /^Settings/ }).click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await captureScreen(page, 'settings/default');

  await page.getByRole('button', { name: 'Who sees my position' }).click();
  await expect(page.getByRole('heading', { name: 'Who sees my position' })).toBeVisible();
  await captureScreen(page, 'settings/privacy');
  await page.getByText('Crash reports').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings/privacy-scrolled');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: /^Callsign/ }).click();
  await page.getByRole('textbox', { name: 'Callsign' }).fill('Żubr');
  await captureScreen(page, 'callsign/editing');

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Keep editing' })).toBeVisible();
  await captureScreen(page, 'callsign/discard-confirmation');
});

test('background sharing question, then Settings in an operation', async ({
  openDevice,
  simulator,
}) => {
  await simulator.createOperation();
  const { page } = await openDevice({ callsign: 'Viper-1', isBackgroundSharingEnabled: null });
  await joinOperation(page);
  await expect(page.getByRole('heading', { name: 'Share with screen off?' })).toBeVisible();
  await captureMapSheet(page, 'settings/background-sharing-question');

  await page.getByRole('button', { name: 'Share with screen off' }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
  await expect(page.getByRole('switch', { name: 'Share with screen off' })).toBeChecked();
  await captureScreen(page, 'settings/background-sharing-on');

  await page.getByRole('button', { name: /^Callsign/ }).click();
  await expect(page.getByText('You stay Viper-1 in this operation')).toBeVisible();
  await captureScreen(page, 'callsign/editing-in-operation');
});
