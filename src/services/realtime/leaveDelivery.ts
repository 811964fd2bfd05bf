/** Sends `leave` whenever the socket is connected, until the server acknowledges it. */

import { REQUEST_TIMEOUT_MS } from '../api/client';
import { getExitReason } from '../api/exitReason';
import { createRetryTimer } from '../retryTimer';
import type { RealtimeConnection } from './connection';
import { subscribeToSocket } from './events';

/** Returns a function that cancels the delivery. */
export function deliverLeave(
  { socket, reconnect }: RealtimeConnection,
  operationId: string,
  onDelivered: () => void
): () => void {
  let isCancelled = false;
  const retryTimer = createRetryTimer(sendLeave);

  function sendLeave(): void {
    if (!socket.connected) {
      return;
    }
    socket.timeout(REQUEST_TIMEOUT_MS).emit('leave', { operationId }, (error, response) => {
      // A disconnect also fails the request, and the next `connect` repeats it.
      if (isCancelled || !socket.connected) {
        return;
      }
      if (error) {
        reconnect();
      } else if ('code' in response && getExitReason(response.code) === null) {
        retryTimer.scheduleRetry();
      } else {
        cancelDelivery();
        onDelivered();
      }
    });
  }

  function cancelDelivery(): void {
    isCancelled = true;
    retryTimer.resetBackoff();
    unsubscribe();
  }

  const unsubscribe = subscribeToSocket(socket, { connect: sendLeave });
  sendLeave();
  return cancelDelivery;
}
