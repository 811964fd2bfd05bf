import { useSessionStore } from './sessionStore';

/** A retried request can finish after the player has moved on to another operation. */
export function isCurrentOperation(operationId: string): boolean {
  return useSessionStore.getState().session?.operationId === operationId;
}
