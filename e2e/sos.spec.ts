import { expect, joinOperation, RED_ALPHA, test } from './support';
import { clickButton } from './support/operationForms';
import { raiseSos } from './support/sos';

test('should carry an SOS to every force and screen until the commander clears it', async ({
  openCommanderDevice,
  openDevice,
  simulator,
}) => {
  const commander = await openCommanderDevice(await simulator.createOperation());
  const sender = await openDevice({ callsign: 'Juno', gps: { lat: 49.6, lng: 14.2 } });
  const opponent = await openDevice({ callsign: 'Cobra-1' });
  await joinOperation(sender.page);
  await joinOperation(opponent.page, { unit: RED_ALPHA });
  await clickButton(opponent.page, 'Settings');
  const ownBanner = sender.page.getByTestId('own-sos-banner');

  await raiseSos(sender.page);
  await expect(ownBanner).toContainText('SOS received by the server');
  await expect(opponent.page.getByTestId('sos-banner')).toContainText(
    /SOS from Juno.*33U VQ 42192 94465/
  );

  await clickButton(opponent.page, 'Acknowledge');
  await expect(ownBanner).toContainText('Acknowledged by Cobra-1');

  await clickButton(opponent.page, 'Set as target');
  await expect(
    opponent.page.getByTestId('target-card').getByText('33U VQ 42192 94465')
  ).toBeVisible();

  await clickButton(commander.page, 'Clear SOS');
  await clickButton(commander.page, 'Yes, clear it');
  await expect(sender.page.getByText('Game staff cleared your SOS')).toBeVisible();
  await expect(opponent.page.getByTestId('sos-banner')).toBeHidden();
});
