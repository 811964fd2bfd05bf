/** Feeds the stores from the joined operation's socket events. */

import { useEffect } from 'react';

import {
  openOperationChannel,
  type OperationListener,
} from '../../services/realtime/operationChannel';
import { exitOperation } from '../../state/exitOperation';
import { useLiveOperationStore } from '../../state/liveOperationStore';
import { recordServerTime } from '../../state/serverClockStore';
import { useServices } from '../../state/ServicesContext';
import { updateMembership } from '../../state/updateMembership';

const storeListener: OperationListener = {
  onStatusChange: (status) => useLiveOperationStore.getState().setConnectionStatus(status),

  onSnapshot(snapshot) {
    recordServerTime(snapshot.serverTime);
    useLiveOperationStore.getState().applySnapshot(snapshot);
    updateMembership(snapshot);
  },

  onPlayers: (event) => useLiveOperationStore.getState().applyPlayersEvent(event),
  onCount: (event) => useLiveOperationStore.getState().applyCountEvent(event),
  onOverlay: (overlay) => useLiveOperationStore.getState().setOverlay(overlay),
  onExit: exitOperation,
};

export function useOperationChannel(operationId: string | null, isForeground: boolean): void {
  const { connection } = useServices();
  const clearOperation = useLiveOperationStore((state) => state.clearOperation);

  useEffect(() => {
    if (operationId === null || !isForeground) return;
    return openOperationChannel(connection, operationId, storeListener);
  }, [connection, operationId, isForeground]);

  useEffect(() => {
    if (operationId === null) return;
    return clearOperation;
  }, [operationId, clearOperation]);
}
