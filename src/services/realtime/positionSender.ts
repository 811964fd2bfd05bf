/** Sends `pos` and waits for its echo in `players`, the only proof that teammates received it. */

import type { PositionReport } from '../api/schema.generated';
import type { RealtimeConnection } from './connection';
import { subscribeToSocket } from './events';

const ECHO_TIMEOUT_MS = 5_000;
/** Detects a half-open socket sooner than Socket.IO's heartbeat does. */
const RECONNECT_TIMEOUT_MS = 15_000;

export interface PositionSender {
  sendPosition: (report: PositionReport) => void;
  close: () => void;
}

export function openPositionSender(
  { socket, reconnect }: RealtimeConnection,
  ownPlayerNumber: number,
  onEchoOverdueChange: (isOverdue: boolean) => void
): PositionSender {
  let echoTimers: ReturnType<typeof setTimeout>[] | null = null;

  function stopAwaitingEcho(): void {
    echoTimers?.forEach((timer) => clearTimeout(timer));
    echoTimers = null;
    onEchoOverdueChange(false);
  }

  const unsubscribe = subscribeToSocket(socket, {
    players: ({ positions }) => {
      if (positions.some(([playerNumber]) => playerNumber === ownPlayerNumber)) {
        stopAwaitingEcho();
      }
    },
  });

  return {
    sendPosition({ lat, lng, accuracyM }) {
      // A disconnected socket would queue the position and replay it when it is outdated.
      if (!socket.connected) {
        return;
      }
      echoTimers ??= [
        setTimeout(() => onEchoOverdueChange(true), ECHO_TIMEOUT_MS),
        setTimeout(reconnect, RECONNECT_TIMEOUT_MS),
      ];
      socket.emit('pos', { lat, lng, accuracyM });
    },
    close() {
      unsubscribe();
      stopAwaitingEcho();
    },
  };
}
