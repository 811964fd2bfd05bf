import { expect, getPlayerMarkers, offsetPosition, RED_ALPHA, test } from './support';
import { decodeQrCode } from './support/decodeQrCode';
import { openInvites } from './support/invite';

test("should admit a player who scans the code on the commander's screen", async ({
  simulator,
  openDevice,
  openCommanderDevice,
}) => {
  const commander = await openCommanderDevice(await simulator.createOperation(), {
    unit: RED_ALPHA,
  });
  await openInvites(commander.page);
  await commander.page.getByRole('tab', { name: 'RED FORCE' }).click();
  const visibleText = await decodeQrCode(
    commander.page.getByRole('img', { name: 'Invite code for RED FORCE' })
  );
  const { page } = await openDevice({
    callsign: 'Raven',
    gps: offsetPosition(50, 30),
    camera: { visibleText },
  });

  await page.getByRole('button', { name: 'Scan invite code' }).click();
  await page.getByRole('combobox', { name: 'Unit' }).selectOption({ label: 'Beta' });
  await page.getByRole('button', { name: 'Join', exact: true }).click();

  await expect(page.getByTestId('position-bar')).toContainText(/RED FORCE \/ Beta/i);
  await expect(getPlayerMarkers(page)).toHaveText(['Overlord']);
});
