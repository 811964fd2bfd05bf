/** Reads the persisted stores, once per process. It must finish before anything writes to them. */

import { randomUUID } from 'expo-crypto';

import { useAlertStore } from './alertStore';
import { useProfileStore } from './profileStore';
import { useSessionStore } from './sessionStore';
import { useSettingsStore } from './settingsStore';
import { useSharingLeaseStore } from './sharingLeaseStore';
import { useSosOutboxStore } from './sosOutboxStore';

// The profile is last, so a `deviceId` in memory means that every store is loaded.
const PERSISTED_STORES = [
  useSessionStore,
  useSettingsStore,
  useSharingLeaseStore,
  useAlertStore,
  useSosOutboxStore,
  useProfileStore,
];

let pendingLoad: Promise<{ deviceId: string }> | null = null;

async function hydrateStores(): Promise<{ deviceId: string }> {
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

/**
 * Resolves to the `deviceId`, which the first launch generates. Rejects if storage cannot be
 * read, since continuing with defaults would overwrite the device's identity.
 */
export async function loadPersistedState(): Promise<{ deviceId: string }> {
  const { deviceId } = useProfileStore.getState();
  if (deviceId !== null) {
    return { deviceId };
  }
  // The app and the location task may call at once, and zustand abandons an overtaken hydration.
  pendingLoad ??= hydrateStores().finally(() => {
    pendingLoad = null;
  });
  return pendingLoad;
}
