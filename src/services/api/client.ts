/** The axios instances. TanStack Query owns retries, except the one that follows a 401. */

import { create as createAxiosInstance, isAxiosError, type AxiosInstance } from 'axios';

import type { TokenProvider } from './tokenProvider';

export const REQUEST_TIMEOUT_MS = 10_000;

const BEARER_PREFIX = 'Bearer ';

export function createAnonymousClient(apiUrl: string): AxiosInstance {
  return createAxiosInstance({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
}

/** Derives a client that sends the token and, after a 401, re-registers and retries once. */
export function createApiClient(
  anonymousClient: AxiosInstance,
  tokenProvider: TokenProvider
): AxiosInstance {
  const apiClient = anonymousClient.create();

  apiClient.interceptors.request.use(async (request) => {
    request.headers.setAuthorization(BEARER_PREFIX + (await tokenProvider.getToken()));
    return request;
  });

  apiClient.interceptors.response.use(undefined, async (error: unknown) => {
    if (!isAxiosError(error) || error.response?.status !== 401) {
      throw error;
    }
    const request = error.response.config;
    tokenProvider.discardToken(String(request.headers.Authorization).slice(BEARER_PREFIX.length));
    request.headers.setAuthorization(BEARER_PREFIX + (await tokenProvider.getToken()));
    // `anonymousClient` has no interceptors, so a second 401 reaches the caller.
    return anonymousClient.request(request);
  });

  return apiClient;
}
