/** Saves the draft in `useOperationDraftStore`, replacing each password with its salt and hash. */

import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { createGameDay, fillEmptyForces, type ForceDraft, type UnitDraft } from '../core/operation';
import { createOperation } from '../services/api/operations';
import type {
  ForceCreate,
  Operation,
  OperationCreate,
  UnitCreate,
} from '../services/api/schema.generated';
import { createPasswordCredentials } from '../services/passwordHashing';
import { useOperationDraftStore } from '../state/operationDraftStore';
import { useProfileStore } from '../state/profileStore';
import { operationKeys } from '../state/queryKeys';
import { useServices } from '../state/ServicesContext';

async function buildUnitBody({ name, password }: UnitDraft): Promise<UnitCreate> {
  return password === null ? { name } : { name, ...(await createPasswordCredentials(password)) };
}

async function buildForceBody({ name, color, units }: ForceDraft): Promise<ForceCreate> {
  return { name, color, units: await Promise.all(units.map(buildUnitBody)) };
}

/** Reads the stores when called, so that a toast's Retry includes edits made since the failure. */
async function buildOperationBody(): Promise<OperationCreate> {
  const { details, forces } = useOperationDraftStore.getState();
  const { callsign } = useProfileStore.getState();
  if (details === null || callsign === null) {
    throw new Error('details and callsign must be set before creating an operation');
  }
  return {
    id: details.id,
    name: details.name,
    gameDay: createGameDay(details.gameDay),
    commanderCallsign: callsign,
    ...(await createPasswordCredentials(details.password)),
    forces: await Promise.all(fillEmptyForces(forces).map(buildForceBody)),
  };
}

export function useCreateOperation(): UseMutationResult<Operation, Error, void> {
  const { apiClient } = useServices();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async () => createOperation(apiClient, await buildOperationBody()),
    onSuccess: (operation) => {
      queryClient.setQueryData(operationKeys.detail(operation.id), operation);
      void queryClient.invalidateQueries({ queryKey: operationKeys.lists });
    },
  });
}
