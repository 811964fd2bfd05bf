/** A launch during an operation while the socket never connects. */

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { useProfileStore } from '../../state/profileStore';
import { useSessionStore } from '../../state/sessionStore';
import { useSettingsStore } from '../../state/settingsStore';
import { advanceTime } from '../advanceTime';
import { apiMock } from '../apiMock';
import {
  buildOperation,
  buildOverlay,
  buildPlayer,
  buildPlayersEvent,
  buildSnapshot,
} from '../factories';
import { createFakeDevice } from '../fakeDevice';
import { getFakeSocket } from '../fakeSocket';
import { simulateRestart } from '../storeRegistry';
import { launchApp } from './launchApp';
import versionOneCache from './operationCacheVersion1.json';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

const CACHE_KEY = 'squadgrid.operation';
const OVERLAY = buildOverlay();

let device;

async function deliverSnapshot(snapshot) {
  act(() => getFakeSocket().acceptConnection());
  act(() => getFakeSocket().acknowledgeRequest('join', snapshot));
  await advanceTime(100);
}

async function closeApp() {
  screen.unmount();
  apiMock.onGet(OVERLAY.imagePath).networkError();
  await simulateRestart();
}

beforeEach(async () => {
  jest.useFakeTimers();
  device = createFakeDevice();
  apiMock.onGet(OVERLAY.imagePath).reply(200, new ArrayBuffer(1), { 'content-type': 'image/png' });
  useProfileStore.getState().setCallsign('Viper-1');
  useSettingsStore.getState().setBackgroundSharingEnabled(false);
  useSessionStore.getState().startSession('operation-1', 'blue-alpha');
  await launchApp(device);
  await deliverSnapshot(buildSnapshot({ operation: buildOperation({ overlay: OVERLAY }) }));
});

function getPositionBar() {
  return screen.getByTestId('position-bar');
}

describe('starting offline', () => {
  it('should show the own force and unit', async () => {
    await closeApp();

    await launchApp(device);

    expect(getPositionBar()).toHaveTextContent(/BLUE FORCE \/ Alpha/);
  });

  it('should draw the overlay with its last settings', async () => {
    act(() => getFakeSocket().deliverEvent('overlay', buildOverlay({ opacity: 0.9 })));
    await closeApp();

    await launchApp(device);

    expect(screen.getByTestId('map-overlay')).toHaveProp('opacity', 0.9);
  });

  it('should open a cache of format version 1', async () => {
    await closeApp();
    await AsyncStorage.setItem(CACHE_KEY, JSON.stringify(versionOneCache));

    await launchApp(device);

    expect(getPositionBar()).toHaveTextContent(/Militia \/ Recon/);
  });

  it.each([
    ['a truncated cache', '{"version":1,"operation":{'],
    [
      'the cache of another operation',
      JSON.stringify(versionOneCache).replaceAll('operation-1', 'operation-2'),
    ],
  ])('should open the Field Map without %s', async (_description, json) => {
    await closeApp();
    await AsyncStorage.setItem(CACHE_KEY, json);

    await launchApp(device);

    expect(getPositionBar()).not.toHaveTextContent(/Alpha|Recon/);
  });

  it('should replace the cached unit with the one in the first snapshot', async () => {
    await closeApp();
    await launchApp(device);

    await deliverSnapshot(buildSnapshot({ players: [buildPlayer({ unitId: 'blue-beta' })] }));

    expect(getPositionBar()).toHaveTextContent(/BLUE FORCE \/ Beta/);
  });
});

describe('the operation cache', () => {
  it('should hold no other player and no own position', async () => {
    const { operation, ...cache } = JSON.parse(await AsyncStorage.getItem(CACHE_KEY));

    expect(cache).toEqual({
      version: 1,
      ownPlayer: buildPlayer({ lat: null, lng: null, accuracyM: null }),
    });
  });

  it('should not be written when players move', () => {
    AsyncStorage.setItem.mockClear();

    const event = buildPlayersEvent({ positions: [[1, 49_601_000, 14_200_000, 4]] });
    act(() => getFakeSocket().deliverEvent('players', event));

    expect(AsyncStorage.setItem).not.toHaveBeenCalled();
  });

  it('should be deleted on Leave', async () => {
    await act(async () => useSessionStore.getState().leaveSession());

    expect(await AsyncStorage.getItem(CACHE_KEY)).toBeNull();
  });

  it('should be deleted when the operation ends', async () => {
    await act(async () => getFakeSocket().deliverEvent('ended', { operationId: 'operation-1' }));

    expect(await AsyncStorage.getItem(CACHE_KEY)).toBeNull();
  });
});
