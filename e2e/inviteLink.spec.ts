import { expect, saveCallsign, test } from './support';
import { openInvites, shareInviteLink } from './support/invite';

test('should take a fresh install from a shared link to the map of the invited force', async ({
  openCommanderDevice,
  openDevice,
  simulator,
  page: browserPage,
}) => {
  const commander = await openCommanderDevice(await simulator.createOperation());
  await openInvites(commander.page);
  await browserPage.goto(await shareInviteLink(commander, 'RED FORCE'));
  const appLink = await browserPage.getByRole('link', { name: 'Open' }).getAttribute('href');

  const { page } = await openDevice({ initialLink: appLink! });
  await saveCallsign(page, 'Cobra-1');
  await page.getByRole('button', { name: 'Join', exact: true }).click();

  await expect(page.getByTestId('position-bar')).toContainText('RED FORCE / Alpha');
});
