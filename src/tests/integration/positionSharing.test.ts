/** From the GPS to the socket, through the faults that a phone meets in the field. */

import { act } from '@testing-library/react-native';

import { advanceTime } from '../advanceTime';
import { buildFix, SERVER_TIME } from '../factories';
import { createFakeDevice } from '../fakeDevice';
import { setAppState, setNetworkConnected } from '../platformState';
import { renderLiveSession } from './renderLiveSession';

beforeEach(() => jest.useFakeTimers({ now: Date.parse(SERVER_TIME) }));

describe('with GPS and a connection', () => {
  it('should send only lat, lng and accuracyM', async () => {
    const { socket } = await renderLiveSession();

    expect(socket.getSentPayloads('pos')).toEqual([{ lat: 49.6, lng: 14.2, accuracyM: 4 }]);
  });

  it('should publish every 5 s through 5 minutes with a silent watcher', async () => {
    const { getSentLatitudes } = await renderLiveSession();

    await advanceTime(300_000);

    expect(getSentLatitudes()).toHaveLength(61);
  });

  it('should publish fixes in satellite time from a phone whose clock is 2 h ahead', async () => {
    jest.setSystemTime(Date.parse(SERVER_TIME) + 7_200_000);
    const device = createFakeDevice();
    device.location.getCurrentFix.mockResolvedValue(
      buildFix({ timestampMs: Date.parse(SERVER_TIME) })
    );

    const { getSentLatitudes } = await renderLiveSession({ device });

    expect(getSentLatitudes()).toEqual([49.6]);
  });
});

describe('when GPS fails', () => {
  it('should not publish a fix that is 4 minutes old', async () => {
    const device = createFakeDevice();
    device.location.getCurrentFix.mockResolvedValue(
      buildFix({ timestampMs: Date.now() - 240_000 })
    );
    const { getSentLatitudes } = await renderLiveSession({ device });

    await advanceTime(60_000);

    expect(getSentLatitudes()).toEqual([]);
  });

  it('should stop publishing 30 s after the last fix', async () => {
    const { location, getSentLatitudes } = await renderLiveSession();
    location.getCurrentFix.mockRejectedValue(new Error('Location is unavailable'));
    await advanceTime(30_000);
    const sentCount = getSentLatitudes().length;

    await advanceTime(60_000);

    expect(getSentLatitudes()).toHaveLength(sentCount);
  });

  it('should report gpsLost after a watcher error', async () => {
    const { location, getLinkStatus } = await renderLiveSession();

    act(() => location.failWatchers());

    expect(getLinkStatus()).toBe('gpsLost');
  });

  it('should publish from a new watcher after a watcher error', async () => {
    const { location, getSentLatitudes } = await renderLiveSession();
    act(() => location.failWatchers());
    await advanceTime(2_000);

    act(() => location.emitFix(buildFix({ lat: 49.6001 })));

    expect(getSentLatitudes()).toEqual([49.6, 49.6001]);
  });

  it('should stop publishing when the permission is revoked', async () => {
    const { location, getSentLatitudes } = await renderLiveSession();

    location.getAccess.mockResolvedValue('denied');
    await advanceTime(4_000);
    await advanceTime(60_000);

    expect(getSentLatitudes()).toEqual([49.6]);
  });

  it('should publish again when the permission is granted again', async () => {
    const { location, getSentLatitudes } = await renderLiveSession();
    location.getAccess.mockResolvedValue('denied');
    await advanceTime(4_000);

    location.getAccess.mockResolvedValue('granted');
    location.getCurrentFix.mockResolvedValue(buildFix({ lat: 49.6001 }));
    await advanceTime(3_000);

    expect(getSentLatitudes()).toEqual([49.6, 49.6001]);
  });
});

describe('when the connection fails', () => {
  it('should report offline when the socket drops', async () => {
    const { socket, getLinkStatus } = await renderLiveSession();

    act(() => socket.dropConnection());

    expect(getLinkStatus()).toBe('offline');
  });

  it('should send only the newest position after 10 minutes offline', async () => {
    const { socket, location, completeJoin, getSentLatitudes } = await renderLiveSession();
    act(() => socket.dropConnection());
    for (const lat of [49.6001, 49.6002]) {
      await advanceTime(300_000);
      act(() => location.emitFix(buildFix({ lat })));
    }

    completeJoin();

    expect(getSentLatitudes()).toEqual([49.6, 49.6002]);
  });

  it('should skip the backoff when NetInfo reports that the network is back', async () => {
    const { socket } = await renderLiveSession();
    act(() => socket.dropConnection());
    act(() => setNetworkConnected(false));
    socket.connect.mockClear();

    act(() => setNetworkConnected(true));
    await advanceTime(0);

    expect(socket.connect).toHaveBeenCalledTimes(1);
  });

  it('should stay live while NetInfo wrongly reports no network', async () => {
    const { getLinkStatus } = await renderLiveSession();

    act(() => setNetworkConnected(false));
    await advanceTime(60_000);

    expect(getLinkStatus()).toBe('live');
  });

  it('should keep a working socket when NetInfo corrects itself', async () => {
    const { getLinkStatus } = await renderLiveSession();

    act(() => setNetworkConnected(false));
    act(() => setNetworkConnected(true));
    await advanceTime(0);

    expect(getLinkStatus()).toBe('live');
  });
});

describe('when a position gets no echo although NetInfo reports a network', () => {
  let session;

  beforeEach(async () => {
    session = await renderLiveSession();
    session.setEchoEnabled(false);
    await advanceTime(5_000);
  });

  it.each([
    [4_999, 'live'],
    [5_000, 'offline'],
  ])('should, %i ms after sending it, report %s', async (elapsedMs, expectedStatus) => {
    await advanceTime(elapsedMs);

    expect(session.getLinkStatus()).toBe(expectedStatus);
  });

  it('should report live at the next echo', async () => {
    await advanceTime(5_000);

    session.setEchoEnabled(true);
    await advanceTime(5_000);

    expect(session.getLinkStatus()).toBe('live');
  });

  it('should replace the socket after 15 s', async () => {
    session.socket.connect.mockClear();

    await advanceTime(15_000);

    expect(session.socket.connect).toHaveBeenCalledTimes(1);
  });
});

describe('in the background', () => {
  let session;

  beforeEach(async () => {
    session = await renderLiveSession();
    act(() => setAppState('background'));
    await advanceTime(120_000);
  });

  it('should publish nothing', () => {
    expect(session.getSentLatitudes()).toEqual([49.6]);
  });

  it('should stop the location watcher', () => {
    expect(session.location.getWatcherCount()).toBe(0);
  });

  it('should close the socket', () => {
    expect(session.socket.active).toBe(false);
  });

  it('should publish a new fix, not the old one, on returning to the foreground', async () => {
    session.location.getCurrentFix.mockResolvedValue(buildFix({ lat: 49.601 }));

    act(() => setAppState('active'));
    session.completeJoin();
    await advanceTime(0);

    expect(session.getSentLatitudes()).toEqual([49.6, 49.601]);
  });
});
