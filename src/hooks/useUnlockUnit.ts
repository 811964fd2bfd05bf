/** Unlocks another force's unit. Its markers arrive with the snapshot that the server then triggers. */

import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { unlockUnit } from '../services/api/unlocks';
import { playErrorHaptic, playSuccessHaptic } from '../services/haptics';
import { hashPassword } from '../services/passwordHashing';
import { useServices } from '../state/ServicesContext';
import { isJoinedOperation, useSessionStore } from '../state/sessionStore';

export interface UnlockVariables {
  operationId: string;
  unit: { id: string; salt: string };
  password: string;
}

export function useUnlockUnit(): UseMutationResult<string[], Error, UnlockVariables> {
  const { apiClient } = useServices();
  const updateSession = useSessionStore((state) => state.updateSession);

  return useMutation({
    mutationFn: async ({ operationId, unit, password }) => {
      const passwordHash = await hashPassword(unit.salt, password);
      return unlockUnit(apiClient, operationId, { unitId: unit.id, passwordHash });
    },
    onSuccess: (unlockedUnitIds, { operationId }) => {
      if (!isJoinedOperation(operationId)) return;
      playSuccessHaptic();
      updateSession({ unlockedUnitIds });
    },
    onError: playErrorHaptic,
  });
}
