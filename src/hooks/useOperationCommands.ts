/** The commander's changes to the whole operation. Each applies locally without waiting for the socket. */

import { endOperation, updateOperation } from '../services/api/operations';
import { exitOperation } from '../state/exitOperation';
import { isJoinedOperation } from '../state/sessionStore';
import { useLiveOperationStore } from '../state/liveOperationStore';
import { useCommand, type Command } from './useCommand';

export interface OperationCommands {
  lockCommand: Command<boolean>;
  endCommand: Command<void>;
}

export function useOperationCommands(operationId: string): OperationCommands {
  const setForcesLocked = useLiveOperationStore((state) => state.setForcesLocked);
  return {
    lockCommand: useCommand<boolean>(
      (apiClient, areForcesLocked) => updateOperation(apiClient, operationId, { areForcesLocked }),
      (areForcesLocked) => {
        if (isJoinedOperation(operationId)) setForcesLocked(areForcesLocked);
      }
    ),
    endCommand: useCommand(
      (apiClient) => endOperation(apiClient, operationId),
      () => {
        if (isJoinedOperation(operationId)) exitOperation('ended');
      }
    ),
  };
}
