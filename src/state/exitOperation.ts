import type { ExitReason } from '../services/api/errors';
import { hideToast } from '../services/toasts';
import { useLiveOperationStore } from './liveOperationStore';
import { useSessionStore } from './sessionStore';

/** Closes a session that the server has ended. A socket event and a response may both report it. */
export function exitOperation(reason: ExitReason): void {
  const { session, closeSession } = useSessionStore.getState();
  if (session !== null) {
    const operationName = useLiveOperationStore.getState().operation?.name ?? null;
    closeSession({ reason, operationName });
    hideToast();
  }
}
