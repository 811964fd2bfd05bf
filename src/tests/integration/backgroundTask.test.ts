/** The executor that expo-task-manager receives, in a new process with no React tree. */

import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Location from 'expo-location';
import * as SecureStore from 'expo-secure-store';
import * as TaskManager from 'expo-task-manager';

import { createPhoneDevice } from '../../services/device/phoneDevice';
import { writeOperationCache } from '../../services/storage/operationCache';
import { registerBackgroundSharing } from '../../state/backgroundSharing';
import { useLiveOperationStore } from '../../state/liveOperationStore';
import { useSessionStore } from '../../state/sessionStore';
import { useSettingsStore } from '../../state/settingsStore';
import { useSharingLeaseStore } from '../../state/sharingLeaseStore';
import { apiMock, getRequestBodies } from '../apiMock';
import {
  buildErrorResponse,
  buildOperation,
  buildPlayer,
  buildPositionReceipt,
} from '../factories';
import { setAppState } from '../platformState';
import { simulateRestart } from '../storeRegistry';
import { enterSharingSession } from './enterSharingSession';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@sentry/react-native', () => ({}));
jest.mock('expo-constants', () => ({ expoConfig: { extra: { apiUrl: 'http://api.test' } } }));
jest.mock('expo-location');
jest.mock('expo-notifications', () => ({}));
jest.mock('expo-secure-store');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('react-native-maps', () => ({}));

const POSITION_URL = '/operations/operation-1/players/me/position';

function buildLocation(latitude = 49.6, ageMs = 0) {
  return { coords: { latitude, longitude: 14.2, accuracy: 4 }, timestamp: Date.now() - ageMs };
}

async function launchTask(taskBody = { data: { locations: [buildLocation()] } }) {
  await simulateRestart();
  setAppState('background');
  registerBackgroundSharing(createPhoneDevice());
  const [, executeTask] = TaskManager.defineTask.mock.lastCall;
  await executeTask(taskBody);
}

function getSentPositions() {
  return getRequestBodies(POSITION_URL);
}

beforeEach(() => {
  jest.useFakeTimers();
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);
  Location.stopLocationUpdatesAsync.mockClear();
  apiMock.onPut(POSITION_URL).reply(200, buildPositionReceipt());
  enterSharingSession();
  writeOperationCache({ operation: buildOperation(), ownPlayer: buildPlayer() });
});

describe('when the system restarts a process that was sharing', () => {
  it('should publish to the stored operation', async () => {
    await launchTask();

    expect(getSentPositions()).toEqual([{ lat: 49.6, lng: 14.2, accuracyM: 4 }]);
  });

  it('should send only the newest of 30 delayed fixes', async () => {
    const olderLocations = Array.from({ length: 29 }, (_, index) =>
      buildLocation(49.6, (index + 1) * 1_000)
    );

    await launchTask({ data: { locations: [buildLocation(49.6001), ...olderLocations] } });

    expect(getSentPositions().map(({ lat }) => lat)).toEqual([49.6001]);
  });

  it('should repeat the update with a new token after a 401', async () => {
    const authorizations = [];
    apiMock.onPut(POSITION_URL).reply(({ headers }) => {
      authorizations.push(headers.Authorization);
      return authorizations.length === 1 ? [401] : [200, buildPositionReceipt()];
    });

    await launchTask();

    expect(authorizations).toEqual(['Bearer token-1', 'Bearer token-2']);
  });

  it('should keep the identity when the locked phone refuses the token read', async () => {
    SecureStore.getItemAsync.mockRejectedValueOnce(new Error('User interaction is not allowed'));

    await launchTask();

    expect(getRequestBodies('/auth/device')[0]).toEqual({ deviceId: 'device-1' });
  });

  it('should keep running after a network error', async () => {
    apiMock.onPut(POSITION_URL).networkError();

    await launchTask();

    expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  it('should keep running after a location error', async () => {
    Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location is unavailable'));

    await launchTask({ data: null, error: { code: 0, message: 'kCLErrorLocationUnknown' } });

    expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });
});

describe.each([
  [409, 'operation_ended', 'ended'],
  [403, 'player_removed', 'removed'],
  [403, 'not_member', 'notMember'],
])('when the server answers %i %s', (status, code, reason) => {
  beforeEach(async () => {
    apiMock.onPut(POSITION_URL).reply(status, buildErrorResponse(code));
    await launchTask();
  });

  it('should stop the task', () => {
    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith('squadgrid.backgroundSharing');
  });

  it('should close the session', () => {
    expect(useSessionStore.getState()).toMatchObject({ session: null, exitNotice: { reason } });
  });

  it('should delete the cached operation', async () => {
    expect(await AsyncStorage.getItem('squadgrid.operation')).toBeNull();
  });

  it('should discard the operation in memory', () => {
    expect(useLiveOperationStore.getState().operation).toBeNull();
  });
});

describe('when the task runs although sharing is over', () => {
  it.each([
    ['the app was closed 2 minutes ago', () => jest.advanceTimersByTime(120_000)],
    ['the app recorded that it was closed', () => useSharingLeaseStore.getState().revokeLease()],
    ['the player has left', () => useSessionStore.getState().leaveSession()],
    ['sharing is off', () => useSettingsStore.getState().setBackgroundSharingEnabled(false)],
  ])('should stop without publishing if %s', async (_description, arrangeState) => {
    arrangeState();

    await launchTask();

    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
    expect(getSentPositions()).toEqual([]);
  });
});
