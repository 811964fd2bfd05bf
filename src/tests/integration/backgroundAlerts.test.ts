/** How a phone in the background receives alerts and delivers its own SOS. */

import { act } from '@testing-library/react-native';

import { writeOperationCache } from '../../services/storage/operationCache';
import { registerBackgroundSharing } from '../../state/backgroundSharing';
import { useSosOutboxStore } from '../../state/sosOutboxStore';
import { advanceTime } from '../advanceTime';
import { apiMock, getRequestBodies } from '../apiMock';
import {
  buildAlert,
  buildErrorResponse,
  buildFix,
  buildOperation,
  buildPlayer,
  buildPositionReceipt,
  SERVER_TIME,
} from '../factories';
import { createFakeDevice } from '../fakeDevice';
import { setAppState } from '../platformState';
import { simulateRestart } from '../storeRegistry';
import { enterSharingSession } from './enterSharingSession';
import { renderLiveSession } from './renderLiveSession';

const ALERTS_URL = '/operations/operation-1/alerts';
const POSITION_URL = '/operations/operation-1/players/me/position';

let device;

function replyWithAlert(alert) {
  const openAlerts = buildPositionReceipt({ alerts: [alert] });
  apiMock.onPut(POSITION_URL).reply(200, openAlerts);
  apiMock.onGet(ALERTS_URL).reply(200, openAlerts);
}

function refuseSos() {
  apiMock.onPost(ALERTS_URL).reply(409, buildErrorResponse('operation_ended'));
}

function getNotificationTitles() {
  return device.notifications.showNotification.mock.calls.map(([{ title }]) => title);
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse(SERVER_TIME) });
  device = createFakeDevice();
  enterSharingSession();
  registerBackgroundSharing(device);
});

describe("another player's SOS", () => {
  beforeEach(() => {
    replyWithAlert(buildAlert());
    setAppState('background');
  });

  it('should notify once although every response lists it', async () => {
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
});

describe("the player's own alert, in a process that the system restarted", () => {
  beforeEach(async () => {
    writeOperationCache({ operation: buildOperation(), ownPlayer: buildPlayer() });
    await simulateRestart();
    setAppState('background');
  });

  it('should notify that the SOS was acknowledged', async () => {
    replyWithAlert(buildAlert({ senderPlayerNumber: 1, acknowledgedCallsigns: ['Juno'] }));

    await device.locationTask.deliverFixes([buildFix()]);

    expect(getNotificationTitles()).toEqual(['Your SOS was acknowledged']);
  });

  it('should not notify of the announcement', async () => {
    replyWithAlert(buildAlert({ senderPlayerNumber: 1, kind: 'announcement' }));

    await device.locationTask.deliverFixes([buildFix()]);

    expect(getNotificationTitles()).toEqual([]);
  });
});

describe('an unsent SOS, in a process that the system restarted', () => {
  beforeEach(async () => {
    const { queueSos } = useSosOutboxStore.getState();
    queueSos({ operationId: 'operation-1', alertId: 'own-sos', fix: null });
    apiMock.onPost(ALERTS_URL).networkError();
    await simulateRestart();
    setAppState('background');
  });

  it('should be sent by the task', async () => {
    await device.locationTask.deliverFixes([]);

    expect(getRequestBodies(ALERTS_URL)).toEqual([{ id: 'own-sos', kind: 'sos' }]);
  });

  it('should be repeated every 5 s while no timer runs, as on Android', async () => {
    for (let elapsedSeconds = 0; elapsedSeconds <= 10; elapsedSeconds += 1) {
      jest.setSystemTime(Date.parse(SERVER_TIME) + elapsedSeconds * 1_000);
      await device.locationTask.deliverFixes([]);
    }

    expect(getRequestBodies(ALERTS_URL)).toHaveLength(3);
  });

  it('should notify when the operation has ended', async () => {
    refuseSos();

    await device.locationTask.deliverFixes([]);

    expect(getNotificationTitles()).toEqual(['Your SOS was not sent']);
  });
});

describe('an unsent SOS, when a retry of the running app finds the operation ended', () => {
  beforeEach(async () => {
    apiMock.onPost(ALERTS_URL).networkError();
    const { raiseSos } = await renderLiveSession({ device });
    await raiseSos();
    refuseSos();
  });

  it('should notify in the background', async () => {
    act(() => setAppState('background'));
    await advanceTime(10_000);

    expect(getNotificationTitles()).toEqual(['Your SOS was not sent']);
  });

  it('should not notify in the foreground, where the Lobby says so', async () => {
    await advanceTime(10_000);

    expect(getNotificationTitles()).toEqual([]);
  });
});
