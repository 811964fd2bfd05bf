/** How another player's SOS or announcement reaches this phone, with the screen on and off. */

import { act } from '@testing-library/react-native';
import { Vibration } from 'react-native';

import { useAlertStore } from '../../state/alertStore';
import { registerBackgroundSharing } from '../../state/backgroundSharing';
import { useProfileStore } from '../../state/profileStore';
import { useSessionStore } from '../../state/sessionStore';
import { useSettingsStore } from '../../state/settingsStore';
import { useSharingLeaseStore } from '../../state/sharingLeaseStore';
import { useSosOutboxStore } from '../../state/sosOutboxStore';
import { advanceTime } from '../advanceTime';
import { apiMock } from '../apiMock';
import {
  buildAlert,
  buildErrorResponse,
  buildFix,
  buildPositionReceipt,
  buildSnapshot,
  SERVER_TIME,
} from '../factories';
import { createFakeDevice } from '../fakeDevice';
import { setAppState } from '../platformState';
import { simulateRestart } from '../storeRegistry';
import { renderLiveSession } from './renderLiveSession';

const OPEN_SOS = buildPositionReceipt({ alerts: [buildAlert()] });

let device;

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse(SERVER_TIME) });
  Vibration.vibrate.mockClear();
  device = createFakeDevice();
});

describe('in the foreground', () => {
  const joinWithAlerts = (...alerts) =>
    renderLiveSession({ device, snapshot: buildSnapshot({ alerts }) });

  it('should show an SOS from an event', async () => {
    const { socket, getSosCallsigns } = await joinWithAlerts();

    act(() => socket.deliverEvent('alerts', OPEN_SOS));

    expect(getSosCallsigns()).toEqual(['Juno']);
  });

  it('should vibrate once for an SOS that is listed twice', async () => {
    const { socket } = await joinWithAlerts(buildAlert());

    act(() => socket.deliverEvent('alerts', OPEN_SOS));

    expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
  });

  it('should play only the SOS vibration when an announcement arrives with it', async () => {
    await joinWithAlerts(buildAlert(), buildAlert({ id: 'alert-2', kind: 'announcement' }));

    expect(Vibration.vibrate.mock.calls).toEqual([[[0, 800, 500, 800, 500, 800, 500, 800]]]);
  });

  it('should raise no notification', async () => {
    await joinWithAlerts(buildAlert());

    expect(device.notifications.showNotification).not.toHaveBeenCalled();
  });

  it('should not restore a cleared SOS from a late response', async () => {
    const { socket, getSosCallsigns } = await joinWithAlerts(buildAlert());
    act(() => socket.deliverEvent('alerts', { alerts: [], serverTime: SERVER_TIME }));

    act(() => useAlertStore.getState().upsertAlert(buildAlert()));

    expect(getSosCallsigns()).toEqual([]);
  });

  it.each([
    [14, ['Cease fire']],
    [15, []],
  ])('should, %i minutes after an announcement, show %j', async (minuteCount, expectedMessages) => {
    const { getAnnouncementMessages } = await joinWithAlerts(
      buildAlert({ kind: 'announcement', message: 'Cease fire', expiresAt: '2026-06-06T10:15:00Z' })
    );

    await advanceTime(minuteCount * 60_000);

    expect(getAnnouncementMessages()).toEqual(expectedMessages);
  });

  it('should discard the alerts on Leave', async () => {
    const { getSosCallsigns } = await joinWithAlerts(buildAlert());

    act(() => useSessionStore.getState().leaveSession());

    expect(getSosCallsigns()).toEqual([]);
  });

  it('should ask for notifications only when background sharing is switched on', async () => {
    await joinWithAlerts();
    expect(device.notifications.requestPermission).not.toHaveBeenCalled();

    await act(async () => useSettingsStore.getState().setBackgroundSharingEnabled(true));

    expect(device.notifications.requestPermission).toHaveBeenCalledTimes(1);
  });
});

describe('in the background task', () => {
  const getNotificationTitles = () =>
    device.notifications.showNotification.mock.calls.map(([{ title }]) => title);

  beforeEach(() => {
    apiMock.onPut('/operations/operation-1/players/me/position').reply(200, OPEN_SOS);
    apiMock.onGet('/operations/operation-1/alerts').reply(200, OPEN_SOS);
    useProfileStore.getState().setDeviceId('device-1');
    useSessionStore.getState().startSession('operation-1', 'blue-alpha');
    useSettingsStore.getState().setBackgroundSharingEnabled(true);
    useSharingLeaseStore.getState().grantLease();
    setAppState('background');
    registerBackgroundSharing(device);
  });

  it('should notify once of an SOS that every response lists', async () => {
    await device.locationTask.deliverFixes([buildFix()]);
    await jest.advanceTimersByTimeAsync(30_000);

    expect(getNotificationTitles()).toEqual(['SOS from Juno']);
  });

  it('should not notify again after the process restarts', async () => {
    await device.locationTask.deliverFixes([buildFix()]);
    await simulateRestart();
    registerBackgroundSharing(device);

    await device.locationTask.deliverFixes([buildFix()]);

    expect(getNotificationTitles()).toEqual(['SOS from Juno']);
  });

  it('should notify a phone that has no GPS fix', async () => {
    device.location.getCurrentFix.mockRejectedValue(new Error('Location is unavailable'));

    await device.locationTask.deliverFixes([]);

    expect(getNotificationTitles()).toEqual(['SOS from Juno']);
  });

  it('should notify when the operation ends before the own SOS is sent', async () => {
    apiMock
      .onPost('/operations/operation-1/alerts')
      .reply(409, buildErrorResponse('operation_ended'));
    useSosOutboxStore
      .getState()
      .queueSos({ operationId: 'operation-1', alertId: 'own-sos', fix: null });

    await device.locationTask.deliverFixes([]);

    expect(getNotificationTitles()).toContain('Your SOS was not sent');
  });

  it('should deliver the unsent SOS of a previous process', async () => {
    apiMock.onPost('/operations/operation-1/alerts').reply(200, buildAlert({ id: 'own-sos' }));
    useSosOutboxStore
      .getState()
      .queueSos({ operationId: 'operation-1', alertId: 'own-sos', fix: null });
    await simulateRestart();

    await device.locationTask.deliverFixes([]);

    expect(JSON.parse(apiMock.history.post.at(-1).data)).toEqual({ id: 'own-sos', kind: 'sos' });
  });
});
