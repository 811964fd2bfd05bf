/** Reads the persisted stores. It must finish before anything writes to them. */

import { randomUUID } from 'expo-crypto';

import { useProfileStore } from './profileStore';
import { useSessionStore } from './sessionStore';

const PERSISTED_STORES = [useProfileStore, useSessionStore];

/**
 * Resolves to the `deviceId`, which the first launch generates. Rejects if storage cannot be
 * read, since continuing with defaults would overwrite the device's identity.
 */
export async function loadPersistedState(): Promise<{ deviceId: string }> {
  for (const { persist } of PERSISTED_STORES) {
    await persist.rehydrate();
    if (!persist.hasHydrated()) {
      throw new Error(`Failed to read AsyncStorage key "${persist.getOptions().name}"`);
    }
  }

  const profile = useProfileStore.getState();
  if (profile.deviceId !== null) {
    return { deviceId: profile.deviceId };
  }
  const deviceId = randomUUID();
  profile.setDeviceId(deviceId);
  return { deviceId };
}
