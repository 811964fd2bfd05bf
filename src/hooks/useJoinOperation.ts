/** Joins an operation and starts the session, which makes the navigator open the Field Map. */

import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { joinOperation } from '../services/api/operations';
import type { Operation, Player } from '../services/api/schema.generated';
import { hashPassword } from '../services/passwordHashing';
import { useProfileStore } from '../state/profileStore';
import { useServices } from '../state/ServicesContext';
import { useSessionStore } from '../state/sessionStore';

export interface JoinVariables {
  operation: Pick<Operation, 'id' | 'salt'>;
  unitId: string;
  /** The commander omits it. */
  password?: string;
  /** Replaces `password` for the units of one force. */
  inviteToken?: string;
  /** An aborted join starts no session, so no position is published. */
  signal?: AbortSignal;
}

export function useJoinOperation(): UseMutationResult<Player, Error, JoinVariables> {
  const { apiClient } = useServices();
  const callsign = useProfileStore((state) => state.callsign);
  const setLastOperationId = useProfileStore((state) => state.setLastOperationId);
  const startSession = useSessionStore((state) => state.startSession);

  return useMutation({
    mutationFn: async ({ operation, unitId, password, inviteToken, signal }) => {
      if (callsign === null) {
        throw new Error('callsign must be set before joining an operation');
      }
      const passwordHash =
        password === undefined ? undefined : await hashPassword(operation.salt, password);
      const player = { unitId, callsign, passwordHash, inviteToken };
      return joinOperation(apiClient, operation.id, player, signal);
    },
    onSuccess: (player, { operation }) => {
      setLastOperationId(operation.id);
      startSession(operation.id, player.unitId);
    },
  });
}
