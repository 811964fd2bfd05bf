/** The own SOS, from raising it until the server has stored or cancelled it. */

import { act, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync } from 'expo-keep-awake';

import { loadPersistedState } from '../../state/loadPersistedState';
import { useSessionStore } from '../../state/sessionStore';
import { advanceTime } from '../advanceTime';
import { apiMock, getRequestBodies } from '../apiMock';
import { buildAlert, buildErrorResponse, SERVER_TIME } from '../factories';
import { createFakeDevice } from '../fakeDevice';
import { simulateRestart } from '../storeRegistry';
import { renderLiveSession } from './renderLiveSession';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

const ALERTS_URL = '/operations/operation-1/alerts';

const getSentAlerts = () => getRequestBodies(ALERTS_URL);
const buildOwnAlert = (id) => buildAlert({ id, senderPlayerNumber: 1 });

function acceptRequests() {
  apiMock.onPost(ALERTS_URL).reply(({ data }) => [200, buildOwnAlert(JSON.parse(data).id)]);
  apiMock.onDelete().reply(204);
}

function createDeviceWithoutGps() {
  const device = createFakeDevice();
  device.location.getCurrentFix.mockRejectedValue(new Error('Location is unavailable'));
  return device;
}

beforeEach(() => jest.useFakeTimers());

describe('with a connection', () => {
  beforeEach(acceptRequests);

  it('should send the SOS once, with the current position', async () => {
    const { raiseSos } = await renderLiveSession();

    await raiseSos();
    await advanceTime(60_000);

    expect(getSentAlerts()).toEqual([
      { id: expect.any(String), kind: 'sos', lat: 49.6, lng: 14.2 },
    ]);
  });

  it('should send the SOS without a GPS fix', async () => {
    const { raiseSos } = await renderLiveSession({ device: createDeviceWithoutGps() });

    await raiseSos();

    expect(getSentAlerts()).toEqual([{ id: expect.any(String), kind: 'sos' }]);
  });

  it('should end when the server no longer lists it', async () => {
    const { socket, raiseSos, getSosStatus } = await renderLiveSession();
    await raiseSos();

    act(() => socket.deliverEvent('alerts', { alerts: [], serverTime: '2026-06-06T10:00:01Z' }));

    expect(getSosStatus()).toBeNull();
  });
});

describe('without a connection', () => {
  let session;
  let alertId;

  beforeEach(async () => {
    activateKeepAwakeAsync.mockClear();
    apiMock.onPost(ALERTS_URL).networkError();
    apiMock.onDelete().networkError();
    session = await renderLiveSession();
    await session.raiseSos();
    alertId = getSentAlerts()[0].id;
  });

  it('should still be sending after 10 minutes', async () => {
    await advanceTime(600_000);

    expect(session.getSosStatus()).toBe('sending');
  });

  it('should keep the screen on', () => {
    expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  });

  it('should use one id for every attempt, also when raised again', async () => {
    await session.raiseSos();
    await advanceTime(60_000);

    expect(new Set(getSentAlerts().map(({ id }) => id))).toEqual(new Set([alertId]));
  });

  it('should be received within 10 s of the connection returning', async () => {
    await advanceTime(600_000);

    acceptRequests();
    await advanceTime(10_000);

    expect(session.getSosStatus()).toBe('received');
  });

  it('should be received when the socket lists it although the response was lost', async () => {
    const openAlerts = { alerts: [buildOwnAlert(alertId)], serverTime: SERVER_TIME };

    await act(async () => session.socket.deliverEvent('alerts', openAlerts));

    expect(session.getSosStatus()).toBe('received');
  });

  it('should be sent after a restart without GPS, with the last fix and its age', async () => {
    screen.unmount();
    await advanceTime(240_000);
    await simulateRestart();
    await loadPersistedState();

    await renderLiveSession({ device: createDeviceWithoutGps() });

    expect(getSentAlerts().at(-1)).toEqual({
      id: alertId,
      kind: 'sos',
      lat: 49.6,
      lng: 14.2,
      positionAgeSeconds: 240,
    });
  });

  it('should tell the player when the operation ended before it was sent', async () => {
    apiMock.onPost(ALERTS_URL).reply(409, buildErrorResponse('operation_ended'));

    await advanceTime(1_000);

    expect(useSessionStore.getState().exitNotice).toMatchObject({ hasUnsentSos: true });
  });

  it('should not be sent after Leave', async () => {
    await act(async () => useSessionStore.getState().leaveSession());
    apiMock.resetHistory();

    acceptRequests();
    await advanceTime(60_000);

    expect(getSentAlerts()).toEqual([]);
  });

  describe('and cancelled', () => {
    beforeEach(async () => {
      await session.cancelSos();
      apiMock.resetHistory();
      acceptRequests();
    });

    it('should be cancelling before the server confirms', () => {
      expect(session.getSosStatus()).toBe('cancelling');
    });

    it('should end when the server confirms', async () => {
      await advanceTime(1_000);

      expect(session.getSosStatus()).toBeNull();
    });

    it('should send only the cancellation, in case an earlier attempt was stored', async () => {
      await advanceTime(60_000);

      expect(apiMock.history.map(({ method, url }) => `${method} ${url}`)).toEqual([
        `delete ${ALERTS_URL}/${alertId}`,
      ]);
    });
  });
});
