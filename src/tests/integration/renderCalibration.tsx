/** Opens Overlay Calibration from the commander's Field Map, with the camera at 50° N, 15° E. */

import { NavigationContainer } from '@react-navigation/native';
import { screen, userEvent } from '@testing-library/react-native';

import { RootNavigator } from '../../navigation/RootNavigator';
import { useProfileStore } from '../../state/profileStore';
import { useSettingsStore } from '../../state/settingsStore';
import { apiMock } from '../apiMock';
import { enterOperation } from '../enterOperation';
import { buildOperation, buildOverlay, buildSnapshot } from '../factories';
import { renderWithServices } from '../renderWithServices';
import { pressButton } from '../userActions';

export const OVERLAY_URL = '/operations/operation-1/overlay';

export async function renderCalibration(overlay = buildOverlay()) {
  useProfileStore.getState().setCallsign('Viper-1');
  useSettingsStore.getState().setBackgroundSharingEnabled(false);
  enterOperation(buildSnapshot({ operation: buildOperation({ isCommander: true, overlay }) }));
  apiMock
    .onGet(/\/overlay\/images\//)
    .reply(200, new ArrayBuffer(1), { 'content-type': 'image/png' });
  apiMock.onPut(OVERLAY_URL).reply(({ data }) => [200, buildOverlay(JSON.parse(data))]);
  const { device } = renderWithServices(
    <NavigationContainer>
      <RootNavigator />
    </NavigationContainer>
  );
  device.map.mapHandle.getCamera.mockResolvedValue({
    center: { latitude: 50, longitude: 15 },
    zoom: 16,
  });
  await pressButton('Calibrate');
  if (overlay) await screen.findByTestId('map-overlay');
  return device.map.mapHandle;
}

export async function selectTab(name: string) {
  await userEvent.press(await screen.findByRole('tab', { name }));
}

export function getPreviewProps() {
  return screen.getByTestId('map-overlay').props;
}

export function getSavedBodies() {
  return apiMock.history.put.map(({ data }) => JSON.parse(data));
}

export async function saveCalibration() {
  await pressButton('Save');
  await screen.findByText('Field map sent to all players');
}
