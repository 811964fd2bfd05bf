/** The app's one socket. While open, it reconnects after any failure and renews a refused token. */

import { io } from 'socket.io-client';

import type { ErrorResponse } from '../api/schema.generated';
import type { TokenProvider } from '../api/tokenProvider';
import { createRetryTimer } from '../retryTimer';
import type { AppSocket } from './events';

export interface RealtimeConnection {
  socket: AppSocket;
  /** A proxy hashes on `operationId` to route an operation's players to one server instance. */
  open: (operationId: string | null) => void;
  close: () => void;
  /** Replaces the transport at once, skipping any backoff. Has no effect while closed. */
  reconnect: () => void;
}

export function createRealtimeConnection(
  apiUrl: string,
  tokenProvider: TokenProvider
): RealtimeConnection {
  let isOpen = false;
  let handshakeCount = 0;
  let handshakeToken: string | null = null;

  async function authenticate(sendHandshake: (auth: object) => void): Promise<void> {
    const handshakeNumber = ++handshakeCount;
    // If registration fails, the server refuses the null token, which schedules a retry.
    const token = await tokenProvider.getToken().catch(() => null);
    if (handshakeNumber === handshakeCount) {
      handshakeToken = token;
      sendHandshake({ token });
    }
  }

  // Socket.IO reads a URL's path as a namespace, so a path prefix goes in the `path` option.
  const { origin, pathname } = new URL(apiUrl);
  const socket: AppSocket = io(origin, {
    path: `${pathname.replace(/\/$/, '')}/socket.io`,
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    auth: (sendHandshake) => void authenticate(sendHandshake),
  });
  const retryTimer = createRetryTimer(reconnect);

  function reconnect(): void {
    if (isOpen) {
      socket.disconnect().connect();
    }
  }

  /** `socket.active` is false when Socket.IO will not reconnect by itself. */
  function retryIfInactive(): void {
    if (isOpen && !socket.active) {
      retryTimer.scheduleRetry();
    }
  }

  socket.on('connect', retryTimer.resetBackoff);
  socket.on('connect_error', (error: Error & { data?: Partial<ErrorResponse> }) => {
    if (error.data?.code === 'invalid_token' && handshakeToken !== null) {
      tokenProvider.discardToken(handshakeToken);
    }
    retryIfInactive();
  });
  socket.on('disconnect', (reason) => {
    // Socket.IO would replay buffered packets, such as an outdated position, after reconnecting.
    socket.sendBuffer = [];
    if (reason !== 'io client disconnect') {
      retryIfInactive();
    }
  });

  return {
    socket,
    reconnect,
    open(operationId) {
      isOpen = true;
      socket.io.opts.query = operationId === null ? {} : { operationId };
      socket.connect();
    },
    close() {
      isOpen = false;
      retryTimer.resetBackoff();
      socket.disconnect();
    },
  };
}
