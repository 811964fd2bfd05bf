/** The player's preferences, kept across restarts and operations. */

import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createPersistOptions } from '../services/storage/persistOptions';

const settingsSchema = z.object({
  /** Null, which counts as off, until the player answers the one-time question. */
  isBackgroundSharingEnabled: z.boolean().nullable(),
  isKeepAwakeEnabled: z.boolean(),
});

type Settings = z.infer<typeof settingsSchema>;

interface SettingsState extends Settings {
  setBackgroundSharingEnabled: (isEnabled: boolean) => void;
  setKeepAwakeEnabled: (isEnabled: boolean) => void;
}

export const useSettingsStore = create<SettingsState>()(
  persist(
    (set) => ({
      isBackgroundSharingEnabled: null,
      isKeepAwakeEnabled: false,
      setBackgroundSharingEnabled: (isEnabled) => set({ isBackgroundSharingEnabled: isEnabled }),
      setKeepAwakeEnabled: (isEnabled) => set({ isKeepAwakeEnabled: isEnabled }),
    }),
    createPersistOptions<SettingsState, Settings>({
      key: 'squadgrid.settings',
      version: 1,
      schema: settingsSchema,
    })
  )
);
