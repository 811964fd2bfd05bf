import { useEffect } from 'react';

import { useAlertStore } from '../../state/alertStore';
import { isJoinedOperation } from '../../state/sessionStore';

/** Deletes the stored alerts when their session is over, but not when the app is merely closed. */
export function useAlertCleanup(operationId: string | null): void {
  const clearAlerts = useAlertStore((state) => state.clearAlerts);

  useEffect(() => {
    if (operationId === null) {
      clearAlerts();
      return;
    }
    return () => {
      if (!isJoinedOperation(operationId)) clearAlerts();
    };
  }, [operationId, clearAlerts]);
}
