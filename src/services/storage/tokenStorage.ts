/**
 * Keeps the token in secure storage. The token is only a cache: registering the same `deviceId`
 * yields the same account, so a locked or failing keychain costs one request and no identity.
 */

import { z } from 'zod';

import type { SecureStorage } from '../device/types';

const STORAGE_KEY = 'squadgrid.token';

const storedTokenSchema = z.object({ deviceId: z.string(), token: z.string() });

export interface TokenStorage {
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
}

export function createTokenStorage(secureStorage: SecureStorage, deviceId: string): TokenStorage {
  return {
    async readToken() {
      try {
        const json = await secureStorage.getItem(STORAGE_KEY);
        const stored = json === null ? null : storedTokenSchema.parse(JSON.parse(json));
        // The iOS keychain outlives a reinstall, which generates a new `deviceId`.
        return stored?.deviceId === deviceId ? stored.token : null;
      } catch {
        return null;
      }
    },

    async writeToken(token) {
      try {
        await secureStorage.setItem(STORAGE_KEY, JSON.stringify({ deviceId, token }));
      } catch {
        // The token stays in memory, and the next launch registers again.
      }
    },
  };
}
