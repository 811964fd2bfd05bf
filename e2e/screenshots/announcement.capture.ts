import { captureScreen, expect, test } from '../support';
import { KEYBOARD_OPEN_PHONES } from '../support/keyboard';

const LONGEST_MESSAGE =
  'Walkers with dogs on the east track near the quarry. Hold your fire, keep eye protection on and stay where you are until a marshal says go.';

test('announcement', async ({ openCommanderDevice, simulator }) => {
  const { page, setOffline } = await openCommanderDevice(await simulator.createOperation());
  const messageInput = page.getByRole('textbox', { name: 'Message' });
  const sendButton = page.getByRole('button', { name: 'Send' });
  await page.getByRole('button', { name: 'Info' }).click();
  await page.getByRole('button', { name: 'Announce' }).click();
  await captureScreen(page, 'announcement/empty');

  await messageInput.fill(`${LONGEST_MESSAGE} Thanks.`);
  await sendButton.click();
  await expect(page.getByText('Use at most 140 characters.')).toBeVisible();
  await captureScreen(page, 'announcement/too-long');
  await captureScreen(page, 'announcement/keyboard-open', KEYBOARD_OPEN_PHONES);

  await setOffline(true);
  await page.getByRole('button', { name: 'Cease fire' }).click();
  await sendButton.click();
  await captureScreen(page, 'announcement/sending');
  await expect(page.getByText('It may not have been sent.')).toBeVisible();
  await captureScreen(page, 'announcement/send-failed');

  await setOffline(false);
  await messageInput.fill(LONGEST_MESSAGE);
  await sendButton.click();
  await expect(sendButton).toBeHidden();
  await captureScreen(page, 'announcement/sent');
});
