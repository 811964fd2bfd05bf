/** Requests under /operations. */

import type { AxiosInstance } from 'axios';

import type {
  Operation,
  OperationCreate,
  OperationPage,
  OperationUpdate,
  Player,
  PlayerCreate,
} from './schema.generated';

export interface OperationFilter {
  search: string;
  cursor: string | null;
}

export async function listOperations(
  apiClient: AxiosInstance,
  { search, cursor }: OperationFilter,
  signal?: AbortSignal
): Promise<OperationPage> {
  const params = { status: 'active', search: search || null, cursor };
  const { data } = await apiClient.get<OperationPage>('/operations', { params, signal });
  return data;
}

export async function getOperation(
  apiClient: AxiosInstance,
  operationId: string,
  signal?: AbortSignal
): Promise<Operation> {
  const { data } = await apiClient.get<Operation>(`/operations/${operationId}`, { signal });
  return data;
}

export async function createOperation(
  apiClient: AxiosInstance,
  operation: OperationCreate
): Promise<Operation> {
  const { data } = await apiClient.post<Operation>('/operations', operation);
  return data;
}

export async function joinOperation(
  apiClient: AxiosInstance,
  operationId: string,
  player: PlayerCreate,
  signal?: AbortSignal
): Promise<Player> {
  const { data } = await apiClient.post<Player>(`/operations/${operationId}/players`, player, {
    signal,
  });
  return data;
}

export async function updateOperation(
  apiClient: AxiosInstance,
  operationId: string,
  update: OperationUpdate,
  signal?: AbortSignal
): Promise<Operation> {
  const { data } = await apiClient.patch<Operation>(`/operations/${operationId}`, update, {
    signal,
  });
  return data;
}

export async function endOperation(apiClient: AxiosInstance, operationId: string): Promise<void> {
  await apiClient.post(`/operations/${operationId}/end`);
}
