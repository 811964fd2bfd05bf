/**
 * Runs the real client against a real Socket.IO server on loopback.
 *
 * @jest-environment node
 */

import { once } from 'node:events';
import { createServer } from 'node:http';
import { Server } from 'socket.io';

import { createRealtimeConnection } from '../connection';

jest.unmock('socket.io-client');

describe('createRealtimeConnection', () => {
  let server;
  let connection;
  let tokenProvider;

  function waitForClientEvent(eventName) {
    return new Promise((resolve) => connection.socket.once(eventName, resolve));
  }

  /** Resolves to the server's end of the socket. */
  async function waitForConnection() {
    await waitForClientEvent('connect');
    return server.sockets.sockets.get(connection.socket.id);
  }

  function openConnection(operationId = null) {
    connection.open(operationId);
    return waitForConnection();
  }

  function refuseNextHandshake(code) {
    const refusals = [Object.assign(new Error(code), { data: { code } })];
    server.use((_socket, next) => next(refusals.pop()));
  }

  beforeEach(async () => {
    const httpServer = createServer().listen(0, '127.0.0.1');
    server = new Server(httpServer, { path: '/api/socket.io', transports: ['websocket'] });
    await once(httpServer, 'listening');
    tokenProvider = { getToken: jest.fn(async () => 'token-1'), discardToken: jest.fn() };
    const apiUrl = `http://127.0.0.1:${httpServer.address().port}/api/`;
    connection = createRealtimeConnection(apiUrl, tokenProvider);
  });

  afterEach(async () => {
    connection.close();
    await server.close();
  });

  it('should send the token in the handshake', async () => {
    const { handshake } = await openConnection();

    expect(handshake.auth).toEqual({ token: 'token-1' });
  });

  it('should put the current operationId in the query string', async () => {
    await openConnection('operation-1');
    connection.close();

    const { handshake } = await openConnection('operation-2');

    expect(handshake.query.operationId).toBe('operation-2');
  });

  it('should discard a token that the handshake refuses', async () => {
    refuseNextHandshake('invalid_token');

    await openConnection();

    expect(tokenProvider.discardToken.mock.calls).toEqual([['token-1']]);
  });

  it('should keep the token when the handshake is refused for another reason', async () => {
    refuseNextHandshake('service_unavailable');

    await openConnection();

    expect(tokenProvider.discardToken).not.toHaveBeenCalled();
  });

  it('should connect after a failed registration', async () => {
    tokenProvider.getToken.mockRejectedValueOnce(new Error('Network Error'));
    refuseNextHandshake('invalid_token');

    const { handshake } = await openConnection();

    expect(handshake.auth).toEqual({ token: 'token-1' });
  });

  it('should reconnect after the server disconnects it', async () => {
    const serverSocket = await openConnection();

    serverSocket.disconnect();

    expect((await waitForConnection()).id).not.toBe(serverSocket.id);
  });

  it('should ignore reconnect while closed', async () => {
    await openConnection();
    connection.close();

    connection.reconnect();

    expect(connection.socket.active).toBe(false);
  });
});
