/** Whether background sharing is running. It is stored, since the task may run in a new process. */

import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { isLeaseRenewalDue, type SharingLease } from '../core/location';
import { createPersistOptions } from '../services/storage/persistOptions';

interface StoredLease {
  lease: SharingLease | null;
}

interface SharingLeaseState extends StoredLease {
  /** True until the app has been in the foreground with sharing on, in this process. */
  isHeadless: boolean;
  grantLease: () => void;
  renewLease: () => void;
  revokeLease: () => void;
}

export const useSharingLeaseStore = create<SharingLeaseState>()(
  persist(
    (set, get) => ({
      lease: null,
      isHeadless: true,
      grantLease: () =>
        set({ lease: { lastOpenAtMs: Date.now(), renewedAtMs: Date.now() }, isHeadless: false }),
      renewLease: () => {
        const { lease } = get();
        if (lease !== null && isLeaseRenewalDue(lease, Date.now())) {
          set({ lease: { ...lease, renewedAtMs: Date.now() } });
        }
      },
      revokeLease: () => set({ lease: null }),
    }),
    createPersistOptions<SharingLeaseState, StoredLease>({
      key: 'squadgrid.sharingLease',
      version: 1,
      schema: z.object({
        lease: z.object({ lastOpenAtMs: z.number(), renewedAtMs: z.number() }).nullable(),
      }),
    })
  )
);
