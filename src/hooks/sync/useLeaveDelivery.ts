/** Tells the server about a Leave, also one that was made offline or before a restart. */

import { useEffect } from 'react';

import { deliverLeave } from '../../services/realtime/leaveDelivery';
import { useServices } from '../../state/ServicesContext';
import { useSessionStore } from '../../state/sessionStore';

export function useLeaveDelivery(): void {
  const { connection } = useServices();
  const operationId = useSessionStore((state) => state.pendingLeaveOperationId);
  const confirmLeave = useSessionStore((state) => state.confirmLeave);

  useEffect(() => {
    if (operationId === null) return;
    return deliverLeave(connection, operationId, confirmLeave);
  }, [connection, operationId, confirmLeave]);
}
