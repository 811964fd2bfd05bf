/** How a zustand store is kept in AsyncStorage: as versioned JSON that a schema validates. */

import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ZodType } from 'zod';
import type { PersistOptions, PersistStorage, StorageValue } from 'zustand/middleware';

import { showRetryToast } from '../toasts';

export interface StorageFormat<TStored> {
  key: string;
  /** Raise it, and add a `migrate` option, when `schema` stops accepting stored values. */
  version: number;
  /** Selects the fields to store and validates them when they are read. */
  schema: ZodType<TStored>;
}

function parseStorageValue<TStored>(json: string): StorageValue<TStored> | null {
  try {
    return JSON.parse(json) as StorageValue<TStored>;
  } catch {
    return null;
  }
}

/** Malformed JSON reads as absent. A failed read rejects, because the value may be intact. */
function createStorage<TStored>(): PersistStorage<TStored> {
  let newestJson = '';

  async function writeNewestValue(key: string): Promise<void> {
    try {
      await AsyncStorage.setItem(key, newestJson);
    } catch {
      showRetryToast(
        "Couldn't save to this phone. Free up some storage.",
        () => void writeNewestValue(key)
      );
    }
  }

  return {
    async getItem(key) {
      const json = await AsyncStorage.getItem(key);
      return json === null ? null : parseStorageValue(json);
    },
    setItem(key, value) {
      newestJson = JSON.stringify(value);
      void writeNewestValue(key);
    },
    removeItem: (key) => AsyncStorage.removeItem(key),
  };
}

export function createPersistOptions<TState extends TStored, TStored extends object>({
  key,
  version,
  schema,
}: StorageFormat<TStored>): PersistOptions<TState, TStored> {
  return {
    name: key,
    version,
    storage: createStorage(),
    skipHydration: true,
    partialize: (state) => schema.parse(state),
    merge: (storedState, state) => ({ ...state, ...schema.safeParse(storedState).data }),
  };
}
