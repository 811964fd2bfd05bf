/** The commander's requests under /operations/{id}/players. */

import type { AxiosInstance } from 'axios';

import type { PlayerUpdate, Roster, RosterEntry } from './schema.generated';

export interface PlayerReference {
  operationId: string;
  playerNumber: number;
}

export async function getRoster(
  apiClient: AxiosInstance,
  operationId: string,
  signal?: AbortSignal
): Promise<RosterEntry[]> {
  const { data } = await apiClient.get<Roster>(`/operations/${operationId}/players`, { signal });
  return data.items;
}

export async function updatePlayer(
  apiClient: AxiosInstance,
  { operationId, playerNumber }: PlayerReference,
  update: PlayerUpdate
): Promise<void> {
  await apiClient.patch(`/operations/${operationId}/players/${playerNumber}`, update);
}

export async function removePlayer(
  apiClient: AxiosInstance,
  { operationId, playerNumber }: PlayerReference
): Promise<void> {
  await apiClient.delete(`/operations/${operationId}/players/${playerNumber}`);
}
