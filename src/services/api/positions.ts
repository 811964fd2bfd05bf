/** Position updates over HTTP, for a phone in the background, which has no socket. */

import type { AxiosInstance } from 'axios';

import type { PositionReceipt, PositionReport } from './schema.generated';

export async function updatePosition(
  apiClient: AxiosInstance,
  operationId: string,
  { lat, lng, accuracyM }: PositionReport
): Promise<PositionReceipt> {
  const url = `/operations/${operationId}/players/me/position`;
  const { data } = await apiClient.put<PositionReceipt>(url, { lat, lng, accuracyM });
  return data;
}
