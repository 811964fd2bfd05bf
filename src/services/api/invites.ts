/** Requests for invites. A token is sent only in a body, never in a URL. */

import type { AxiosInstance } from 'axios';

import type { Invite, InviteDetails, InviteList, InviteReplace } from './schema.generated';

export async function listInvites(
  apiClient: AxiosInstance,
  operationId: string,
  signal?: AbortSignal
): Promise<Invite[]> {
  const { data } = await apiClient.get<InviteList>(`/operations/${operationId}/invites`, {
    signal,
  });
  return data.items;
}

export async function replaceInvite(
  apiClient: AxiosInstance,
  operationId: string,
  oldInvite: InviteReplace
): Promise<Invite> {
  const { data } = await apiClient.post<Invite>(`/operations/${operationId}/invites`, oldInvite);
  return data;
}

export async function lookUpInvite(
  apiClient: AxiosInstance,
  token: string,
  signal?: AbortSignal
): Promise<InviteDetails> {
  const { data } = await apiClient.post<InviteDetails>('/invites/lookup', { token }, { signal });
  return data;
}
