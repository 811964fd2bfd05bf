/** What `App` shows at launch, for each kind of configuration and stored state. */

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import { useProfileStore } from '../../state/profileStore';
import { useSessionStore } from '../../state/sessionStore';
import { advanceTime } from '../advanceTime';
import { apiMock } from '../apiMock';
import { buildOperationPage } from '../factories';
import { createFakeDevice } from '../fakeDevice';
import { getFakeSocket } from '../fakeSocket';
import { simulateRestart } from '../storeRegistry';
import { launchApp } from './launchApp';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

beforeEach(() => {
  jest.useFakeTimers();
  SplashScreen.hide.mockClear();
  apiMock.onGet('/operations').reply(200, buildOperationPage());
});

describe('at the first launch', () => {
  it('should ask for a callsign', async () => {
    await launchApp();

    expect(screen.getByText('Choose your callsign')).toBeOnTheScreen();
  });

  it('should hide the splash screen only after storage is read', async () => {
    AsyncStorage.getItem.mockImplementationOnce(
      () => new Promise((resolve) => setTimeout(resolve, 1_000, null))
    );
    await launchApp();
    expect(SplashScreen.hide).not.toHaveBeenCalled();

    await advanceTime(1_000);

    expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['Server address missing', { apiUrl: null }],
    ['Google Maps key missing', { hasMapsKey: false }],
  ])('should replace the splash screen with "%s"', async (title, config) => {
    const device = createFakeDevice();

    await launchApp({ ...device, config: { ...device.config, ...config } });

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
  });

  it('should report an error that reaches the error boundary', async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    AsyncStorage.getItem.mockRejectedValueOnce(new Error('Database is locked'));

    const device = await launchApp();

    expect(device.reportCrash).toHaveBeenCalledWith(
      new Error('Failed to read AsyncStorage key "squadgrid.session"'),
      expect.stringContaining('App.tsx')
    );
  });

  it('should store the callsign on Retry after a failed write', async () => {
    await launchApp();
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('Database or disk is full'));
    act(() => useProfileStore.getState().setCallsign('Viper-1'));
    await advanceTime(100);

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
    await advanceTime(100);

    expect(await AsyncStorage.getItem('squadgrid.profile')).toContain('Viper-1');
  });
});

describe('after a restart', () => {
  beforeEach(() => useProfileStore.getState().setCallsign('Viper-1'));

  it('should open the Lobby without a stored session', async () => {
    await simulateRestart();

    await launchApp();

    expect(screen.getByText('Pine Ridge')).toBeOnTheScreen();
  });

  it('should rejoin the operation of a stored session', async () => {
    useSessionStore.getState().startSession('operation-1', 'blue-alpha');
    await simulateRestart();

    await launchApp();
    await act(async () => getFakeSocket().acceptConnection());

    expect(getFakeSocket().getSentPayloads('join')).toEqual([{ operationId: 'operation-1' }]);
  });

  it('should stay connected when a screen crashes', async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    useSessionStore.getState().startSession('operation-1', 'blue-alpha');
    const device = createFakeDevice();
    device.map.MapView = () => {
      throw new Error('MapView failed to render');
    };

    await launchApp(device);
    await screen.findByText('Something went wrong');

    expect(getFakeSocket().active).toBe(true);
  });

  it('should send a leave that was not delivered before', async () => {
    useSessionStore.getState().startSession('operation-1', 'blue-alpha');
    useSessionStore.getState().leaveSession();
    await simulateRestart();

    await launchApp();
    await act(async () => getFakeSocket().acceptConnection());

    expect(getFakeSocket().getSentPayloads('leave')).toEqual([{ operationId: 'operation-1' }]);
  });

  it('should recover from a failed storage read through the crash screen', async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    await simulateRestart();
    AsyncStorage.getItem.mockRejectedValueOnce(new Error('Database is locked'));
    await launchApp();

    fireEvent.press(screen.getByRole('button', { name: 'Restart' }));

    expect(await screen.findByText('Pine Ridge')).toBeOnTheScreen();
  });
});
