import { FORCE_COLORS } from '../../src/core/operation';
import { captureScreen, expect, test } from '../support';
import { openInvites, shareInviteLink } from '../support/invite';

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
  await expect(page.getByText("Couldn't check the invite")).toBeVisible();
  await captureScreen(page, 'invite/link-offline');
});

test('Invite with four locked forces and the longest names', async ({
  openCommanderDevice,
  simulator,
}) => {
  const forces = ['WESTERN COMMONWEALTH', 'RED FORCE', 'Северная группировка', 'Civilians'].map(
    (name, index) => ({ name, color: FORCE_COLORS[index].hex, units: [{ name: 'Alpha' }] })
  );
  const operation = await simulator.createOperation({
    name: 'Midsummer Border War at Black Forest XII',
    forces,
  });
  const { page } = await openCommanderDevice(operation, {
    unit: { force: 'RED FORCE', unit: 'Alpha' },
  });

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
