/** Builds the server clients of one device. It needs no React tree and opens no connection. */

import type { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { createAnonymousClient, createApiClient } from './api/client';
import { createQueryClient } from './api/queryClient';
import { createTokenProvider } from './api/tokenProvider';
import type { DeviceServices } from './device/types';
import { createRealtimeConnection, type RealtimeConnection } from './realtime/connection';
import { createTokenStorage } from './storage/tokenStorage';

export interface Services {
  device: DeviceServices;
  apiClient: AxiosInstance;
  queryClient: QueryClient;
  connection: RealtimeConnection;
}

export interface ServiceOptions {
  device: DeviceServices;
  apiUrl: string;
  deviceId: string;
}

export function createServices({ device, apiUrl, deviceId }: ServiceOptions): Services {
  const anonymousClient = createAnonymousClient(apiUrl);
  const tokenStorage = createTokenStorage(device.secureStorage, deviceId);
  const tokenProvider = createTokenProvider(anonymousClient, tokenStorage, deviceId);
  return {
    device,
    apiClient: createApiClient(anonymousClient, tokenProvider),
    queryClient: createQueryClient(),
    connection: createRealtimeConnection(apiUrl, tokenProvider),
  };
}
