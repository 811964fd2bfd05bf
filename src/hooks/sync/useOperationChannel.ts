/** Feeds the stores from the joined operation's socket events. */

import { useEffect } from 'react';

import type { NotificationService } from '../../services/device/types';
import {
  openOperationChannel,
  type OperationListener,
} from '../../services/realtime/operationChannel';
import { exitOperation } from '../../state/exitOperation';
import { useLiveOperationStore } from '../../state/liveOperationStore';
import { receiveAlerts } from '../../state/receiveAlerts';
import { recordServerTime } from '../../state/serverClockStore';
import { useServices } from '../../state/ServicesContext';
import { useSharedMarkerStore } from '../../state/sharedMarkerStore';
import { updateMembership } from '../../state/updateMembership';

function createStoreListener(notifications: NotificationService): OperationListener {
  return {
    onStatusChange: (status) => useLiveOperationStore.getState().setConnectionStatus(status),

    onSnapshot(snapshot) {
      recordServerTime(snapshot.serverTime);
      useLiveOperationStore.getState().applySnapshot(snapshot);
      useSharedMarkerStore.getState().replaceSharedMarkers(snapshot.sharedMarkers);
      updateMembership(snapshot);
      void receiveAlerts(notifications, snapshot);
    },

    onPlayers: (event) => useLiveOperationStore.getState().applyPlayersEvent(event),
    onCount: (event) => useLiveOperationStore.getState().applyCountEvent(event),
    onOverlay: (overlay) => useLiveOperationStore.getState().setOverlay(overlay),
    onSharedMarker: (marker) => useSharedMarkerStore.getState().addSharedMarker(marker),
    onSharedMarkerDeleted: (id) => useSharedMarkerStore.getState().removeSharedMarker(id),
    onAlerts: (openAlerts) => void receiveAlerts(notifications, openAlerts),
    onExit: exitOperation,
  };
}

function clearLiveState(): void {
  useLiveOperationStore.getState().clearOperation();
  useSharedMarkerStore.getState().replaceSharedMarkers([]);
}

export function useOperationChannel(operationId: string | null, isForeground: boolean): void {
  const { connection, device } = useServices();

  useEffect(() => {
    if (operationId === null || !isForeground) return;
    return openOperationChannel(connection, operationId, createStoreListener(device.notifications));
  }, [connection, device, operationId, isForeground]);

  useEffect(() => {
    if (operationId === null) return;
    return clearLiveState;
  }, [operationId]);
}
