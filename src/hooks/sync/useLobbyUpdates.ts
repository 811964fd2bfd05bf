/** Keeps the cached operations current from the socket's lobby events. */

import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { subscribeToSocket } from '../../services/realtime/events';
import { applyCountEvent, reloadOperations } from '../../state/operationQueries';
import { useServices } from '../../state/ServicesContext';

export function useLobbyUpdates(): void {
  const { connection, queryClient } = useServices();

  useEffect(() => {
    const reload = (): void => void reloadOperations(queryClient);

    // After a lost socket or network the reload is a probe: its failure shows the offline banner.
    const unsubscribeFromNetwork = onlineManager.subscribe((isOnline) => {
      if (!isOnline) reload();
    });
    const unsubscribeFromSocket = subscribeToSocket(connection.socket, {
      disconnect: (reason) => {
        if (reason !== 'io client disconnect') reload();
      },
      connect: reload,
      resync: reload,
      ended: reload,
      count: (event) => void applyCountEvent(queryClient, event),
    });

    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromSocket();
    };
  }, [connection, queryClient]);
}
