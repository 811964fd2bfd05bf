import { expect, joinOperation, RED_ALPHA, test, waitForLivePosition } from './support';

test("should deliver the commander's cease fire to another force and to a phone in the background", async ({
  openCommanderDevice,
  openDevice,
  simulator,
}) => {
  const { page } = await openCommanderDevice(await simulator.createOperation());
  const opponent = await openDevice({ callsign: 'Cobra-1' });
  await joinOperation(opponent.page, { unit: RED_ALPHA });
  const teammate = await openDevice({ callsign: 'Ghost', isBackgroundSharingEnabled: true });
  await joinOperation(teammate.page);
  await waitForLivePosition(teammate.page);
  await teammate.setGps({ screen: 'off' });

  await page.getByRole('button', { name: 'Info' }).click();
  await page.getByRole('button', { name: 'Announce' }).click();
  await page.getByRole('button', { name: 'Cease fire' }).click();
  await page.getByRole('button', { name: 'Send' }).click();

  await expect(opponent.page.getByTestId('announcement-banner')).toContainText('Cease fire');
  await expect.poll(() => teammate.readNotifications()).toMatchObject([{ body: 'Cease fire' }]);
});
