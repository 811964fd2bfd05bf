/** "Share with screen off" in a running app: when it starts, what it sends and when it stops. */

import { act, fireEvent, screen } from '@testing-library/react-native';

import { registerBackgroundSharing } from '../../state/backgroundSharing';
import { useSessionStore } from '../../state/sessionStore';
import { useSettingsStore } from '../../state/settingsStore';
import { advanceTime } from '../advanceTime';
import { apiMock, getRequests } from '../apiMock';
import { buildFix, buildPositionReceipt } from '../factories';
import { createFakeDevice } from '../fakeDevice';
import { setAppState } from '../platformState';
import { renderLiveSession } from './renderLiveSession';

const POSITION_URL = '/operations/operation-1/players/me/position';
const HOUR_MS = 3_600_000;

let device;
let session;

async function setSharingEnabled(isEnabled) {
  await act(async () => useSettingsStore.getState().setBackgroundSharingEnabled(isEnabled));
}

async function deliverFixAfter(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
  await act(() => device.locationTask.deliverFixes([buildFix()]));
}

beforeEach(async () => {
  jest.useFakeTimers();
  apiMock.onPut(POSITION_URL).reply(200, buildPositionReceipt());
  device = createFakeDevice();
  registerBackgroundSharing(device);
  session = await renderLiveSession({ device });
});

describe('before the player agrees', () => {
  it('should not start the task', () => {
    expect(device.locationTask.startTask).not.toHaveBeenCalled();
  });

  it('should not ask for the notification permission', () => {
    expect(device.notifications.requestPermission).not.toHaveBeenCalled();
  });

  it('should send nothing from the background', async () => {
    act(() => setAppState('background'));
    await advanceTime(60_000);

    expect(getRequests(POSITION_URL)).toEqual([]);
  });
});

describe('when the player agrees', () => {
  it('should ask for the notification permission', async () => {
    await setSharingEnabled(true);

    expect(device.notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('should warn that an SOS may be missed if notifications are refused', async () => {
    device.notifications.requestPermission.mockResolvedValue(false);

    await setSharingEnabled(true);

    expect(screen.getByText(/you may miss an SOS/)).toBeOnTheScreen();
  });
});

describe('when the task fails to start', () => {
  beforeEach(async () => {
    device.locationTask.startTask.mockRejectedValueOnce(new Error('Service start not allowed'));
    await setSharingEnabled(true);
  });

  it('should start it on Retry', () => {
    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(device.locationTask.isRunning()).toBe(true);
  });

  it('should ignore Retry after the switch is turned off', async () => {
    await setSharingEnabled(false);

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(device.locationTask.isRunning()).toBe(false);
  });
});

describe('in the foreground', () => {
  beforeEach(() => setSharingEnabled(true));

  it('should start the task', () => {
    expect(device.locationTask.isRunning()).toBe(true);
  });

  it('should leave publishing to the socket', async () => {
    await deliverFixAfter(0);

    expect(getRequests(POSITION_URL)).toEqual([]);
  });

  it.each([
    [
      'the switch is turned off',
      () => useSettingsStore.getState().setBackgroundSharingEnabled(false),
    ],
    ['the player leaves', () => useSessionStore.getState().leaveSession()],
    [
      'the operation ends',
      () => session.socket.deliverEvent('ended', { operationId: 'operation-1' }),
    ],
    ['the permission is revoked', () => device.location.getAccess.mockResolvedValue('denied')],
    ['the app is closed', () => screen.unmount()],
  ])('should stop the task when %s', async (_description, causeStop) => {
    await act(async () => causeStop());
    await advanceTime(4_000);

    expect(device.locationTask.isRunning()).toBe(false);
  });

  it('should not count the time in the foreground towards the 12 h limit', async () => {
    jest.setSystemTime(Date.now() + 13 * HOUR_MS);

    act(() => setAppState('background'));
    await deliverFixAfter(0);

    expect(getRequests(POSITION_URL)).toHaveLength(1);
  });
});

describe('in the background', () => {
  beforeEach(async () => {
    await setSharingEnabled(true);
    act(() => setAppState('background'));
  });

  it('should close the socket', () => {
    expect(session.socket.active).toBe(false);
  });

  it('should publish every 5 s for a still player whose task receives no fix', async () => {
    await advanceTime(300_000);

    expect(getRequests(POSITION_URL)).toHaveLength(60);
  });

  it('should stop publishing when no new fix can be had', async () => {
    device.location.getCurrentFix.mockRejectedValue(new Error('Location is unavailable'));
    await advanceTime(20_000);
    apiMock.resetHistory();

    await advanceTime(240_000);

    expect(getRequests(POSITION_URL)).toEqual([]);
  });

  it('should send nothing after the app is closed', async () => {
    screen.unmount();

    await deliverFixAfter(1_000);

    expect(getRequests(POSITION_URL)).toEqual([]);
  });

  it('should keep running until 12 h after the app was last open', async () => {
    await deliverFixAfter(11.9 * HOUR_MS);

    expect(device.locationTask.isRunning()).toBe(true);
  });

  it('should stop 12 h after the app was last open', async () => {
    await deliverFixAfter(12 * HOUR_MS);

    expect(device.locationTask.isRunning()).toBe(false);
  });

  it('should start again when the app is opened after the 12 h limit', async () => {
    await deliverFixAfter(12 * HOUR_MS);

    await act(async () => setAppState('active'));

    expect(device.locationTask.isRunning()).toBe(true);
  });
});
