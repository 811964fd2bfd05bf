import { expect, getOverlay, joinOperation, leaveOperation, readOverlay, test } from './support';

test('should keep the opacity and rotation of the overlay after leaving and re-entering', async ({
  openDevice,
  simulator,
}) => {
  const operation = await simulator.createOperation();
  await simulator.publishOverlay(operation, { fileName: 'field-map-rotated.png', opacity: 0.4 });
  const { page } = await openDevice({ callsign: 'Viper-1' });
  await joinOperation(page);
  await expect(getOverlay(page)).toBeVisible();

  await leaveOperation(page);
  await joinOperation(page);

  expect(await readOverlay(page)).toMatchObject({ opacity: 0.4, bearing: 32 });
});
