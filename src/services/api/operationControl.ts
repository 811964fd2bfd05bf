/** The commander's requests that change a running operation. */

import type { AxiosInstance } from 'axios';

export async function endOperation(apiClient: AxiosInstance, operationId: string): Promise<void> {
  await apiClient.post(`/operations/${operationId}/end`);
}
