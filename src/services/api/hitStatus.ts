import type { AxiosInstance } from 'axios';

import type { HitStatus } from './schema.generated';

export async function updateHitStatus(
  apiClient: AxiosInstance,
  operationId: string,
  status: HitStatus
): Promise<void> {
  await apiClient.put(`/operations/${operationId}/players/me/hit-status`, status);
}
