/** Keeps the socket open in the foreground, and tells it and TanStack Query about the network. */

import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { subscribeToNetwork } from '../../services/network';
import { useLiveOperationStore } from '../../state/liveOperationStore';
import { useServices } from '../../state/ServicesContext';
import { useSessionStore } from '../../state/sessionStore';

export function useRealtimeConnection(isForeground: boolean): void {
  const { connection } = useServices();
  // Including a pending leave lets it use the established socket instead of waiting for a new one.
  const operationId = useSessionStore(
    (state) => state.session?.operationId ?? state.pendingLeaveOperationId
  );

  useEffect(() => {
    if (!isForeground) return;
    connection.open(operationId);
    return connection.close;
  }, [connection, operationId, isForeground]);

  useEffect(() => focusManager.setFocused(isForeground), [isForeground]);

  useEffect(
    () =>
      subscribeToNetwork((isConnected) => {
        const isRestored = isConnected && !onlineManager.isOnline();
        onlineManager.setOnline(isConnected);
        const isSocketWorking =
          connection.socket.connected && !useLiveOperationStore.getState().isEchoOverdue;
        if (isRestored && !isSocketWorking) {
          connection.reconnect();
        }
      }),
    [connection]
  );
}
