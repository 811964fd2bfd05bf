/** Follows one operation on the socket: a snapshot after every connect, then the changes to it. */

import throttle from 'lodash/throttle';

import type { ConnectionStatus } from '../../core/location';
import { getExitReason, type ExitReason } from '../api/exitReason';
import type {
  ErrorResponse,
  MemberCountEvent,
  OpenAlerts,
  OperationSnapshot,
  Overlay,
  PlayersEvent,
  SharedMarker,
} from '../api/schema.generated';
import { createRetryTimer } from '../retryTimer';
import type { RealtimeConnection } from './connection';
import { subscribeToSocket } from './events';

const FIRST_SNAPSHOT_TIMEOUT_MS = 5_000;
/** Snapshots queue when a whole operation reconnects, and retrying sooner would lengthen the queue. */
const JOIN_TIMEOUT_MS = 30_000;
const UNKNOWN_PLAYER_THROTTLE_MS = 5_000;

export interface OperationListener {
  onStatusChange: (status: ConnectionStatus) => void;
  onSnapshot: (snapshot: OperationSnapshot) => void;
  onPlayers: (event: PlayersEvent) => { hasUnknownPlayer: boolean };
  onCount: (event: MemberCountEvent) => void;
  onOverlay: (overlay: Overlay | null) => void;
  onSharedMarker: (marker: SharedMarker) => void;
  onSharedMarkerDeleted: (markerId: string) => void;
  onAlerts: (openAlerts: OpenAlerts) => void;
  /** The server has ended the membership. The channel is closed by then. */
  onExit: (reason: ExitReason) => void;
}

interface PendingJoin {
  /** Handlers of the events that arrived before the snapshot. They run after it. */
  deferredHandlers: (() => void)[];
  /** Set by a `resync`, which may announce a change that the snapshot predates. */
  mustRepeat: boolean;
}

/** Returns a function that closes the channel. */
export function openOperationChannel(
  { socket, reconnect }: RealtimeConnection,
  operationId: string,
  listener: OperationListener
): () => void {
  let pendingJoin: PendingJoin | null = null;
  const requestSnapshotThrottled = throttle(requestSnapshot, UNKNOWN_PLAYER_THROTTLE_MS, {
    trailing: false,
  });
  const retryTimer = createRetryTimer(requestSnapshot);
  const firstSnapshotTimer = setTimeout(reportOffline, FIRST_SNAPSHOT_TIMEOUT_MS);

  function reportOffline(): void {
    listener.onStatusChange('offline');
  }

  function requestSnapshot(): void {
    if (!socket.connected) {
      return;
    }
    if (pendingJoin !== null) {
      pendingJoin.mustRepeat = true;
      return;
    }
    const join: PendingJoin = { deferredHandlers: [], mustRepeat: false };
    pendingJoin = join;
    socket.timeout(JOIN_TIMEOUT_MS).emit('join', { operationId }, (timeoutError, response) => {
      if (pendingJoin !== join) {
        return;
      }
      pendingJoin = null;
      if (timeoutError) {
        reconnect();
      } else {
        handleJoinResponse(response, join);
      }
    });
  }

  function handleJoinResponse(
    response: OperationSnapshot | ErrorResponse,
    join: PendingJoin
  ): void {
    if ('code' in response) {
      const exitReason = getExitReason(response.code);
      if (exitReason) {
        handleExit(exitReason);
        return;
      }
      // The status stays: a joined socket keeps its rooms while the database is unavailable.
      retryTimer.scheduleRetry();
    } else {
      retryTimer.resetBackoff();
      clearTimeout(firstSnapshotTimer);
      listener.onSnapshot(response);
      listener.onStatusChange('joined');
    }
    join.deferredHandlers.forEach((handleEvent) => handleEvent());
    if (join.mustRepeat) {
      requestSnapshot();
    }
  }

  function runAfterSnapshot(handleEvent: () => void): void {
    if (pendingJoin === null) {
      handleEvent();
    } else {
      pendingJoin.deferredHandlers.push(handleEvent);
    }
  }

  function handlePlayers(event: PlayersEvent): void {
    const { hasUnknownPlayer } = listener.onPlayers(event);
    if (hasUnknownPlayer) {
      requestSnapshotThrottled();
    }
  }

  function handleExit(reason: ExitReason): void {
    closeChannel();
    listener.onExit(reason);
  }

  function closeChannel(): void {
    unsubscribe();
    pendingJoin = null;
    retryTimer.resetBackoff();
    clearTimeout(firstSnapshotTimer);
    requestSnapshotThrottled.cancel();
  }

  const unsubscribe = subscribeToSocket(socket, {
    connect: requestSnapshot,
    resync: requestSnapshot,
    players: (event) => runAfterSnapshot(() => handlePlayers(event)),
    overlay: (overlay) => runAfterSnapshot(() => listener.onOverlay(overlay ?? null)),
    sharedMarker: (marker) => runAfterSnapshot(() => listener.onSharedMarker(marker)),
    sharedMarkerDeleted: ({ id }) => runAfterSnapshot(() => listener.onSharedMarkerDeleted(id)),
    alerts: (openAlerts) => runAfterSnapshot(() => listener.onAlerts(openAlerts)),
    count: (event) => {
      // Until `join` is handled, the socket receives the lobby's counts of every operation.
      if ('activeCountByUnitId' in event) runAfterSnapshot(() => listener.onCount(event));
    },
    ended: (event) => {
      if (event.operationId === operationId) handleExit('ended');
    },
    disconnect: () => {
      pendingJoin = null;
      reportOffline();
    },
    connect_error: () => {
      // An inactive socket was refused, usually for an expired token, which is renewed unnoticed.
      if (socket.active) reportOffline();
    },
  });

  listener.onStatusChange('connecting');
  requestSnapshot();
  return closeChannel;
}
