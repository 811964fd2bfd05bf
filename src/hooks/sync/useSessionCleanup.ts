import { useEffect } from 'react';

import { deleteSessionData } from '../../state/deleteSessionData';
import { useServices } from '../../state/ServicesContext';
import { isJoinedOperation } from '../../state/sessionStore';

/** Deletes a session's stored data when the session is over, but not when the app is closed. */
export function useSessionCleanup(operationId: string | null): void {
  const { device } = useServices();

  useEffect(() => {
    if (operationId === null) {
      // Also runs at each launch without a session, in case the app was killed right after Leave.
      deleteSessionData(device);
      return;
    }
    return () => {
      if (!isJoinedOperation(operationId)) deleteSessionData(device);
    };
  }, [device, operationId]);
}
