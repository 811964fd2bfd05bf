/** Requests under /auth, which need no token. */

import type { AxiosInstance } from 'axios';

import type { DeviceCredentials, DeviceRegistration } from './schema.generated';

export async function registerDevice(
  anonymousClient: AxiosInstance,
  registration: DeviceRegistration
): Promise<DeviceCredentials> {
  const { data } = await anonymousClient.post<DeviceCredentials>('/auth/device', registration);
  return data;
}
