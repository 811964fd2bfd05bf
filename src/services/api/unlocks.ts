/** Requests under /operations/{id}/unlocks. */

import type { AxiosInstance } from 'axios';

import type { UnlockCreate, UnlockList } from './schema.generated';

/** Returns the ids of all units that the player has unlocked. */
export async function unlockUnit(
  apiClient: AxiosInstance,
  operationId: string,
  unlock: UnlockCreate
): Promise<string[]> {
  const { data } = await apiClient.post<UnlockList>(`/operations/${operationId}/unlocks`, unlock);
  return data.unlockedUnitIds;
}
