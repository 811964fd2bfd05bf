import { getRequestExitReason, type ExitReason } from '../services/api/exitReason';
import { hideToast } from '../services/toasts';
import { useLiveOperationStore } from './liveOperationStore';
import { isJoinedOperation, useSessionStore } from './sessionStore';
import { useSosOutboxStore } from './sosOutboxStore';

/** Closes a session that the server has ended. A socket event and a response may both report it. */
export function exitOperation(reason: ExitReason): void {
  const { session, closeSession } = useSessionStore.getState();
  if (session === null) {
    return;
  }
  const { unsentSos, queueCancellation } = useSosOutboxStore.getState();
  if (unsentSos !== null) {
    queueCancellation(unsentSos);
  }
  const operationName = useLiveOperationStore.getState().operation?.name ?? null;
  closeSession({ reason, operationName, hasUnsentSos: unsentSos !== null });
  hideToast();
}

/** Exits if `error`, from a request to `operationId`, says that the membership is over. */
export function exitOperationIfRefused(operationId: string, error: unknown): void {
  const exitReason = getRequestExitReason(error);
  if (exitReason && isJoinedOperation(operationId)) {
    exitOperation(exitReason);
  }
}
