/** What a joined player sees of the team, and each way in which the session ends. */

import { act, screen } from '@testing-library/react-native';

import { useSessionStore } from '../../state/sessionStore';
import { advanceTime } from '../advanceTime';
import { buildErrorResponse, buildPlayer, buildPlayersEvent, buildSnapshot } from '../factories';
import { renderLiveSession } from './renderLiveSession';

const leaveSession = () => act(() => useSessionStore.getState().leaveSession());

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

describe('the session', () => {
  it('should take its unit and unlocks from each snapshot', async () => {
    const { socket } = await renderLiveSession();
    const snapshot = buildSnapshot({
      players: [buildPlayer({ unitId: 'blue-beta' })],
      unlockedUnitIds: ['red-alpha'],
    });

    act(() => socket.deliverEvent('resync'));
    act(() => socket.acknowledgeRequest('join', snapshot));

    expect(useSessionStore.getState().session).toMatchObject({
      unitId: 'blue-beta',
      unlockedUnitIds: ['red-alpha'],
    });
  });

  it('should announce every change that was made while the phone was offline', async () => {
    const { socket, completeJoin } = await renderLiveSession();

    act(() => socket.dropConnection());
    completeJoin(
      buildSnapshot({ players: [buildPlayer({ unitId: 'red-alpha', isMarshal: true })] })
    );

    expect(screen.getByRole('alert')).toHaveTextContent(
      'You are now in RED FORCE / Alpha. You are now a marshal and see every force.'
    );
  });

  it.each([
    ['operation_ended', 'ended'],
    ['player_removed', 'removed'],
    ['not_member', 'notMember'],
  ])('should close with a notice when a reconnect gets %s', async (code, reason) => {
    const { socket, completeJoin } = await renderLiveSession();

    act(() => socket.dropConnection());
    completeJoin(buildErrorResponse(code));

    expect(useSessionStore.getState()).toMatchObject({
      session: null,
      exitNotice: { reason, operationName: 'Pine Ridge' },
    });
  });
});

describe('leaving', () => {
  it('should send leave on the established socket', async () => {
    const { socket } = await renderLiveSession();

    leaveSession();

    expect(socket.getSentPayloads('leave')).toEqual([{ operationId: 'operation-1' }]);
  });

  it('should stop publishing before the server acknowledges', async () => {
    const { getSentLatitudes } = await renderLiveSession();

    leaveSession();
    await advanceTime(9_000);

    expect(getSentLatitudes()).toEqual([49.6]);
  });

  it('should stop the location watcher', async () => {
    const { location } = await renderLiveSession();

    leaveSession();
    await advanceTime(0);

    expect(location.getWatcherCount()).toBe(0);
  });

  it("should discard the teammates' positions", async () => {
    const { getMarkerCallsigns } = await renderLiveSession();

    leaveSession();

    expect(getMarkerCallsigns()).toEqual([]);
  });

  it('should send an offline leave after reconnecting', async () => {
    const { socket } = await renderLiveSession();
    act(() => socket.dropConnection());
    leaveSession();

    act(() => socket.acceptConnection());

    expect(socket.getSentPayloads('leave')).toEqual([{ operationId: 'operation-1' }]);
  });

  it('should repeat leave after service_unavailable', async () => {
    const { socket } = await renderLiveSession();
    leaveSession();

    act(() => socket.acknowledgeRequest('leave', buildErrorResponse('service_unavailable')));
    await advanceTime(500);

    expect(socket.getSentPayloads('leave')).toHaveLength(2);
  });

  it.each([
    ['an acknowledgement', { operationId: 'operation-1' }],
    ['not_found', buildErrorResponse('not_found')],
  ])('should not repeat leave after %s', async (_description, response) => {
    const { socket } = await renderLiveSession();
    leaveSession();

    act(() => socket.acknowledgeRequest('leave', response));
    act(() => socket.acceptConnection());

    expect(socket.getSentPayloads('leave')).toHaveLength(1);
  });

  it('should drop an undelivered leave when the player joins again', async () => {
    const { socket, completeJoin } = await renderLiveSession();
    act(() => socket.dropConnection());
    leaveSession();

    act(() => useSessionStore.getState().startSession('operation-1', 'blue-alpha'));
    completeJoin();
    await advanceTime(0);

    expect(socket.getSentPayloads('leave')).toEqual([]);
  });
});
