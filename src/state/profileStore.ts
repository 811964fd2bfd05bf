/** The player's identity on this device, kept across restarts. */

import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createPersistOptions } from '../services/storage/persistOptions';

const localProfileSchema = z.object({
  callsign: z.string().nullable(),
  /** A credential: the server derives the account from it. Null until the first launch sets it. */
  deviceId: z.string().nullable(),
  lastOperationId: z.string().nullable(),
});

type LocalProfile = z.infer<typeof localProfileSchema>;

interface ProfileState extends LocalProfile {
  setCallsign: (callsign: string) => void;
  setDeviceId: (deviceId: string) => void;
  setLastOperationId: (operationId: string) => void;
}

export const useProfileStore = create<ProfileState>()(
  persist(
    (set) => ({
      callsign: null,
      deviceId: null,
      lastOperationId: null,
      setCallsign: (callsign) => set({ callsign }),
      setDeviceId: (deviceId) => set({ deviceId }),
      setLastOperationId: (lastOperationId) => set({ lastOperationId }),
    }),
    createPersistOptions<ProfileState, LocalProfile>({
      key: 'squadgrid.profile',
      version: 1,
      schema: localProfileSchema,
    })
  )
);
