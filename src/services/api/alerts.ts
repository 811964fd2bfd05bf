/** Requests for SOS calls and announcements. Each is safe to repeat. */

import type { AxiosInstance } from 'axios';

import type { Alert, AlertCreate, OpenAlerts } from './schema.generated';

export async function listAlerts(
  apiClient: AxiosInstance,
  operationId: string
): Promise<OpenAlerts> {
  const { data } = await apiClient.get<OpenAlerts>(`/operations/${operationId}/alerts`);
  return data;
}

export async function createAlert(
  apiClient: AxiosInstance,
  operationId: string,
  alert: AlertCreate
): Promise<Alert> {
  const { data } = await apiClient.post<Alert>(`/operations/${operationId}/alerts`, alert);
  return data;
}

export async function acknowledgeAlert(
  apiClient: AxiosInstance,
  operationId: string,
  alertId: string
): Promise<Alert> {
  const url = `/operations/${operationId}/alerts/${alertId}/acknowledgements`;
  const { data } = await apiClient.post<Alert>(url);
  return data;
}

export async function clearAlert(
  apiClient: AxiosInstance,
  operationId: string,
  alertId: string
): Promise<void> {
  await apiClient.delete(`/operations/${operationId}/alerts/${alertId}`);
}
