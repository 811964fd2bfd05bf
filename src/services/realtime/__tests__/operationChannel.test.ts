import { buildErrorResponse, buildPlayersEvent, buildSnapshot } from '../../../tests/factories';
import { FakeSocket } from '../../../tests/fakeSocket';
import { openOperationChannel } from '../operationChannel';

describe('openOperationChannel', () => {
  let socket;
  let reconnect;
  let listener;
  let closeChannel;

  const getJoinCount = () => socket.getSentPayloads('join').length;
  const getStatuses = () => listener.onStatusChange.mock.calls.flat();

  function completeJoin() {
    socket.acceptConnection();
    socket.acknowledgeRequest('join', buildSnapshot());
  }

  beforeEach(() => {
    jest.useFakeTimers();
    socket = new FakeSocket().connect();
    reconnect = jest.fn();
    listener = {
      onStatusChange: jest.fn(),
      onSnapshot: jest.fn(),
      onPlayers: jest.fn(() => ({ hasUnknownPlayer: false })),
      onExit: jest.fn(),
    };
    closeChannel = openOperationChannel({ socket, reconnect }, 'operation-1', listener);
  });

  it('should send join on every connect', () => {
    completeJoin();

    socket.dropConnection();
    socket.acceptConnection();

    expect(socket.getSentPayloads('join')).toEqual([
      { operationId: 'operation-1' },
      { operationId: 'operation-1' },
    ]);
  });

  it('should report each status of a reconnection', () => {
    completeJoin();

    socket.dropConnection();
    completeJoin();

    expect(getStatuses()).toEqual(['connecting', 'joined', 'offline', 'joined']);
  });

  it('should report offline when no snapshot arrives within 5 s', () => {
    jest.advanceTimersByTime(5_000);

    expect(getStatuses()).toEqual(['connecting', 'offline']);
  });

  it('should report offline when the server is unreachable', () => {
    socket.deliverEvent('connect_error', new Error('websocket error'));

    expect(getStatuses()).toEqual(['connecting', 'offline']);
  });

  it('should not report offline for a refused handshake', () => {
    socket.active = false;

    socket.deliverEvent('connect_error', new Error('invalid_token'));

    expect(getStatuses()).toEqual(['connecting']);
  });

  it('should apply an event that arrives during join after the snapshot', () => {
    socket.acceptConnection();

    socket.deliverEvent('players', buildPlayersEvent());
    socket.acknowledgeRequest('join', buildSnapshot());

    expect(listener.onPlayers.mock.invocationCallOrder[0]).toBeGreaterThan(
      listener.onSnapshot.mock.invocationCallOrder[0]
    );
  });

  it('should discard the deferred events of a dropped connection', () => {
    socket.acceptConnection();
    socket.deliverEvent('players', buildPlayersEvent());

    socket.dropConnection();
    completeJoin();

    expect(listener.onPlayers).not.toHaveBeenCalled();
  });

  it('should repeat join on resync', () => {
    completeJoin();

    socket.deliverEvent('resync');

    expect(getJoinCount()).toBe(2);
  });

  it('should repeat join once for several resync events during join', () => {
    socket.acceptConnection();

    socket.deliverEvent('resync');
    socket.deliverEvent('resync');
    socket.acknowledgeRequest('join', buildSnapshot());
    socket.acknowledgeRequest('join', buildSnapshot());

    expect(getJoinCount()).toBe(2);
  });

  it.each([
    [4_999, 2],
    [5_000, 3],
  ])('should, for unknown players %i ms apart, send %i joins in all', (intervalMs, joinCount) => {
    completeJoin();
    listener.onPlayers.mockReturnValue({ hasUnknownPlayer: true });

    socket.deliverEvent('players', buildPlayersEvent());
    socket.acknowledgeRequest('join', buildSnapshot());
    jest.advanceTimersByTime(intervalMs);
    socket.deliverEvent('players', buildPlayersEvent());

    expect(getJoinCount()).toBe(joinCount);
  });

  it('should accept a snapshot that a busy server sends after 20 s', () => {
    socket.acceptConnection();

    jest.advanceTimersByTime(20_000);
    socket.acknowledgeRequest('join', buildSnapshot());

    expect(getStatuses()).toEqual(['connecting', 'offline', 'joined']);
  });

  it('should reconnect when join is not acknowledged within 30 s', () => {
    socket.acceptConnection();

    jest.advanceTimersByTime(30_000);

    expect(reconnect).toHaveBeenCalledTimes(1);
  });

  it('should retry join after service_unavailable', () => {
    socket.acceptConnection();

    socket.acknowledgeRequest('join', buildErrorResponse('service_unavailable'));
    jest.advanceTimersByTime(500);

    expect(getJoinCount()).toBe(2);
  });

  it('should stay joined when a repeated join gets service_unavailable', () => {
    completeJoin();

    socket.deliverEvent('resync');
    socket.acknowledgeRequest('join', buildErrorResponse('service_unavailable'));

    expect(getStatuses()).toEqual(['connecting', 'joined']);
  });

  it.each([
    ['operation_ended', 'ended'],
    ['not_found', 'ended'],
    ['not_member', 'notMember'],
  ])('should exit on %s with reason %s', (code, reason) => {
    socket.acceptConnection();

    socket.acknowledgeRequest('join', buildErrorResponse(code));

    expect(listener.onExit.mock.calls).toEqual([[reason]]);
  });

  it('should exit on ended', () => {
    completeJoin();

    socket.deliverEvent('ended', { operationId: 'operation-1' });

    expect(listener.onExit.mock.calls).toEqual([['ended']]);
  });

  it('should ignore the end of another operation', () => {
    socket.acceptConnection();

    socket.deliverEvent('ended', { operationId: 'operation-2' });

    expect(listener.onExit).not.toHaveBeenCalled();
  });

  it('should ignore a snapshot that arrives after closing', () => {
    socket.acceptConnection();

    closeChannel();
    socket.acknowledgeRequest('join', buildSnapshot());

    expect(listener.onSnapshot).not.toHaveBeenCalled();
  });
});
