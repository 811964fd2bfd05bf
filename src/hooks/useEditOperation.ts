/** Saves the edits of an operation in one request, replacing each new password with its hash. */

import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import {
  createGameDay,
  type EditedDetails,
  type IdentifiedForce,
  type IdentifiedUnit,
} from '../core/operation';
import { updateOperation } from '../services/api/operations';
import type { ForceUpdate, Operation, UnitUpdate } from '../services/api/schema.generated';
import { createPasswordCredentials } from '../services/passwordHashing';
import { useServices } from '../state/ServicesContext';

export interface EditVariables {
  details: EditedDetails;
  forces: readonly IdentifiedForce[];
  signal: AbortSignal;
}

/** The saved salt without a hash keeps the unit's password, and with it the unit's unlocks. */
async function buildUnitUpdate({
  id,
  name,
  password,
  savedSalt = null,
}: IdentifiedUnit): Promise<UnitUpdate> {
  return password === null
    ? { id, name, salt: savedSalt }
    : { id, name, ...(await createPasswordCredentials(password)) };
}

async function buildForceUpdate({ units, ...force }: IdentifiedForce): Promise<ForceUpdate> {
  return { ...force, units: await Promise.all(units.map(buildUnitUpdate)) };
}

/** The server then sends `resync`, which updates the live operation on every phone. */
export function useEditOperation(
  operationId: string
): UseMutationResult<Operation, Error, EditVariables> {
  const { apiClient } = useServices();

  return useMutation({
    mutationFn: async ({ details: { name, newPassword, gameDay }, forces, signal }) => {
      const update = {
        name,
        gameDay: createGameDay(gameDay),
        forces: await Promise.all(forces.map(buildForceUpdate)),
        ...(newPassword !== null && (await createPasswordCredentials(newPassword))),
      };
      return updateOperation(apiClient, operationId, update, signal);
    },
  });
}
