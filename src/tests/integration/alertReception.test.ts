/** How another player's SOS or announcement reaches a phone with the app in the foreground. */

import { act } from '@testing-library/react-native';
import { Vibration } from 'react-native';

import { useAlertStore } from '../../state/alertStore';
import { useSessionStore } from '../../state/sessionStore';
import { advanceTime } from '../advanceTime';
import { buildAlert, buildSnapshot, SERVER_TIME } from '../factories';
import { createFakeDevice } from '../fakeDevice';
import { renderLiveSession } from './renderLiveSession';

const OPEN_SOS = { alerts: [buildAlert()], serverTime: SERVER_TIME };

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
});
