/** What a joined player sees of the team: markers and counts. */

import { act } from '@testing-library/react-native';

import { advanceTime } from '../advanceTime';
import { buildPlayer, buildPlayersEvent, buildSnapshot } from '../factories';
import { renderLiveSession } from './renderLiveSession';

beforeEach(() => jest.useFakeTimers());

describe('markers', () => {
  it('should follow a teammate who is repeatedly stale and active', async () => {
    const { socket, getMarkerCallsigns } = await renderLiveSession();

    const callsignsByStep = ['stale', 'active', 'stale'].map((state) => {
      const teammate = buildPlayer({ playerNumber: 2, displayCallsign: 'Juno', state });
      act(() => socket.deliverEvent('players', buildPlayersEvent({ updatedPlayers: [teammate] })));
      return getMarkerCallsigns();
    });

    expect(callsignsByStep).toEqual([[], ['Juno'], []]);
  });

  it('should stay through 10 minutes offline', async () => {
    const { socket, getMarkerCallsigns } = await renderLiveSession();

    act(() => socket.dropConnection());
    await advanceTime(600_000);

    expect(getMarkerCallsigns()).toEqual(['Juno']);
  });

  it('should be replaced by the snapshot after a reconnect', async () => {
    const { socket, completeJoin, getMarkerCallsigns } = await renderLiveSession();
    const players = [buildPlayer(), buildPlayer({ playerNumber: 3, displayCallsign: 'Mako' })];

    act(() => socket.dropConnection());
    completeJoin(buildSnapshot({ players }));

    expect(getMarkerCallsigns()).toEqual(['Mako']);
  });
});

describe('markers after GPS is lost', () => {
  let session;

  function deliverPlayers(changes) {
    act(() => session.socket.deliverEvent('players', buildPlayersEvent(changes)));
  }

  beforeEach(async () => {
    session = await renderLiveSession();
    act(() => session.location.failWatchers());
    deliverPlayers({ positions: [[2, 49_700_000, 14_200_000, 4]] });
  });

  it('should not move', () => {
    expect(session.getMarkerLatitudes()).toEqual([49.6]);
  });

  it('should move to the newest position when GPS returns', async () => {
    await advanceTime(2_000);

    expect(session.getMarkerLatitudes()).toEqual([49.7]);
  });

  it('should omit a player whom the server removes', () => {
    deliverPlayers({ removedPlayerNumbers: [2] });

    expect(session.getMarkerCallsigns()).toEqual([]);
  });
});

describe('counts', () => {
  it("should follow a member's count event in every unit", async () => {
    const { socket, getOperation } = await renderLiveSession();
    const activeCountByUnitId = { 'blue-alpha': 2, 'red-alpha': 5 };

    act(() =>
      socket.deliverEvent('count', {
        operationId: 'operation-1',
        activeCount: 7,
        activeCountByUnitId,
      })
    );

    expect(getOperation()).toMatchObject({
      activeCount: 7,
      forces: [
        { units: [{ activeCount: 2 }, { activeCount: 0 }] },
        { units: [{ activeCount: 5 }] },
      ],
    });
  });

  it("should ignore the lobby's count of another operation", async () => {
    const { socket, getOperation } = await renderLiveSession();

    act(() => socket.deliverEvent('count', { operationId: 'operation-2', activeCount: 7 }));

    expect(getOperation().activeCount).toBe(0);
  });
});
