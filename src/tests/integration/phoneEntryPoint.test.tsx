/** Renders what `index.ts` registers: the app on its real device adapters and react-native-maps. */

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import * as SecureStore from 'expo-secure-store';
import * as TaskManager from 'expo-task-manager';
import { AppRegistry, UIManager } from 'react-native';

import { useProfileStore } from '../../state/profileStore';
import { useSessionStore } from '../../state/sessionStore';
import { advanceTime } from '../advanceTime';
import { buildSnapshot } from '../factories';
import { getFakeSocket } from '../fakeSocket';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@sentry/react-native', () => ({}));
jest.mock('expo-location');
jest.mock('expo-notifications', () => ({}));
jest.mock('expo-secure-store');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-constants', () => ({
  expoConfig: { extra: { apiUrl: 'http://api.test', hasMapsKey: { android: true, ios: true } } },
}));
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));

describe('the phone entry point', () => {
  let RootComponent;

  beforeAll(() => {
    jest.spyOn(UIManager, 'hasViewManagerConfig').mockReturnValue(true);
    const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
    require('../../../index');
    const [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === 'main');
    RootComponent = getRootComponent();
  });

  beforeEach(async () => {
    jest.useFakeTimers();
    Location.hasServicesEnabledAsync.mockResolvedValue(true);
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
    Location.watchPositionAsync.mockResolvedValue({ remove: jest.fn() });
    Location.watchHeadingAsync.mockResolvedValue({ remove: jest.fn() });
    Location.getCurrentPositionAsync.mockResolvedValue({
      coords: { latitude: 49.6, longitude: 14.2, accuracy: 4 },
      timestamp: Date.now(),
    });
    useProfileStore.getState().setCallsign('Viper-1');
    useSessionStore.getState().startSession('operation-1', 'blue-alpha');

    render(<RootComponent />);
    fireEvent(await screen.findByTestId('field-map'), 'mapReady');
    act(() => getFakeSocket().acceptConnection());
    act(() => getFakeSocket().acknowledgeRequest('join', buildSnapshot()));
    await advanceTime(100);
  });

  it("should draw a teammate's marker on the native map", () => {
    expect(screen.getByTestId('player-marker')).toHaveAccessibleName('Juno');
  });

  it('should define the location task once, at import', () => {
    expect(TaskManager.defineTask.mock.calls).toEqual([
      ['squadgrid.backgroundSharing', expect.any(Function)],
    ]);
  });

  it('should publish the position from expo-location', () => {
    expect(getFakeSocket().getSentPayloads('pos')).toEqual([
      { lat: 49.6, lng: 14.2, accuracyM: 4 },
    ]);
  });

  it("should keep the handshake's token in expo-secure-store", async () => {
    await new Promise((resolve) => getFakeSocket().io.opts.auth(resolve));

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
      'squadgrid.token',
      expect.stringContaining('token-1'),
      expect.anything()
    );
  });
});
