import { captureScreen, expect, test } from '../support';
import { openInvites, shareInviteLink } from '../support/invite';
import { LARGEST_OPERATION, LARGEST_OPERATION_UNITS } from '../support/largestOperation';

test('Invite, and a link opened during a game', async ({ openCommanderDevice, simulator }) => {
  const commander = await openCommanderDevice(await simulator.createOperation());
  const { page } = commander;
  await openInvites(page);
  const redLink = await shareInviteLink(commander, 'RED FORCE');
  const replacedLink = await shareInviteLink(commander, 'BLUE FORCE');
  await captureScreen(page, 'invite/code');

  await page.getByRole('button', { name: 'Replace code' }).click();
  await captureScreen(page, 'invite/replace-confirmation');
  await page.getByRole('button', { name: 'Replace', exact: true }).click();
  await expect(page.getByText('has a new code')).toBeVisible();
  await captureScreen(page, 'invite/replaced');
  const blueLink = await shareInviteLink(commander, 'BLUE FORCE');
  await expect(page.getByText('has a new code')).toBeHidden();

  for (const [link, title, name] of [
    [blueLink, "You're already in", 'invite/link-already-joined'],
    [redLink, 'Join RED FORCE in Pine Ridge?', 'invite/link-leave-first'],
    [replacedLink, "This invite doesn't work", 'invite/link-replaced'],
  ]) {
    await commander.openLink(link);
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await captureScreen(page, name);
  }

  await commander.setOffline(true);
  await commander.openLink(redLink);
  await captureScreen(page, 'invite/link-loading');
  await expect(page.getByText("Couldn't check the invite")).toBeVisible();
  await captureScreen(page, 'invite/link-offline');
});

test('Invite with four locked forces and the longest names', async ({
  openCommanderDevice,
  simulator,
}) => {
  const operation = await simulator.createOperation(LARGEST_OPERATION);
  const { page } = await openCommanderDevice(operation, { unit: LARGEST_OPERATION_UNITS[0] });

  await page.route('**/invites', (route) => route.abort());
  await openInvites(page);
  await captureScreen(page, 'invite/loading');
  await expect(page.getByText("Couldn't load the invites")).toBeVisible();
  await captureScreen(page, 'invite/load-failed');

  await page.unroute('**/invites');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('switch', { name: 'Lock forces' }).click();
  await page.getByRole('button', { name: 'Invite' }).first().click();
  await expect(page.getByRole('img', { name: 'Invite code' })).toBeVisible();
  await captureScreen(page, 'invite/longest-names');
});

test('web page of a shared link', async ({ page, server }) => {
  await page.goto(`${server.url}/invite#${'a'.repeat(22)}`);
  await expect(page.getByRole('link', { name: 'Open in Squadgrid' })).toBeVisible();
  await captureScreen(page, 'invite/web-page');

  await page.goto(`${server.url}/invite`);
  await expect(page.getByText('This link is incomplete')).toBeVisible();
  await captureScreen(page, 'invite/web-page-incomplete');
});

test('scanner', async ({ openDevice }) => {
  const { page, setCamera } = await openDevice({ callsign: 'Viper-1' });

  for (const [camera, text, name] of [
    [{}, 'Point at the invite code', 'scanner/scanning'],
    [{ visibleText: 'https://pizza.example' }, 'Not a Squadgrid invite', 'scanner/not-an-invite'],
    [{ isFailing: true }, "The camera didn't start", 'scanner/camera-failed'],
    [{ access: 'denied' }, 'Camera is needed to scan', 'scanner/camera-denied'],
  ] as const) {
    await setCamera(camera);
    await page.getByRole('button', { name: 'Scan invite code' }).click();
    await expect(page.getByText(text)).toBeVisible();
    await captureScreen(page, name);
    await page.getByRole('button', { name: 'Back' }).click();
  }
});
