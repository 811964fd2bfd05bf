/** How the session follows the player's membership, and each way in which it ends. */

import { act, screen } from '@testing-library/react-native';

import { useSessionStore } from '../../state/sessionStore';
import { advanceTime } from '../advanceTime';
import { buildErrorResponse, buildPlayer, buildSnapshot } from '../factories';
import { renderLiveSession } from './renderLiveSession';

const leaveSession = () => act(() => useSessionStore.getState().leaveSession());

beforeEach(() => jest.useFakeTimers());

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
