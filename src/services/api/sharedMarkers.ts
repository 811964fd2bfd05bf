/** Requests under /operations/{id}/shared-markers. */

import type { AxiosInstance } from 'axios';

import type { SharedMarker, SharedMarkerCreate } from './schema.generated';

export async function createSharedMarker(
  apiClient: AxiosInstance,
  operationId: string,
  marker: SharedMarkerCreate
): Promise<SharedMarker> {
  const { data } = await apiClient.post<SharedMarker>(
    `/operations/${operationId}/shared-markers`,
    marker
  );
  return data;
}

export async function deleteSharedMarker(
  apiClient: AxiosInstance,
  operationId: string,
  markerId: string
): Promise<void> {
  await apiClient.delete(`/operations/${operationId}/shared-markers/${markerId}`);
}
