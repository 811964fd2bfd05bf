/** The SOS and the cancellations that the server has not confirmed, kept across restarts. */

import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createPersistOptions } from '../services/storage/persistOptions';

const sosReferenceSchema = z.object({ operationId: z.string(), alertId: z.string() });

const unsentSosSchema = sosReferenceSchema.extend({
  /** The newest fix when the SOS was raised, for a restart after which GPS does not return. */
  fix: z
    .object({ lat: z.number(), lng: z.number(), accuracyM: z.number(), timestampMs: z.number() })
    .nullable(),
});

const outboxSchema = z.object({
  unsentSos: unsentSosSchema.nullable(),
  unsentCancellations: z.array(sosReferenceSchema),
});

export type SosReference = z.infer<typeof sosReferenceSchema>;
export type UnsentSos = z.infer<typeof unsentSosSchema>;
type Outbox = z.infer<typeof outboxSchema>;

interface SosOutboxState extends Outbox {
  queueSos: (sos: UnsentSos) => void;
  confirmSos: (alertId: string) => void;
  /** Also for an unsent SOS, because a request that timed out may still have been stored. */
  queueCancellation: (sos: SosReference) => void;
  confirmCancellation: (alertId: string) => void;
}

export const useSosOutboxStore = create<SosOutboxState>()(
  persist(
    (set, get) => {
      function getUnsentSosExcept(alertId: string): UnsentSos | null {
        const { unsentSos } = get();
        return unsentSos?.alertId === alertId ? null : unsentSos;
      }

      function getCancellationsExcept(alertId: string): SosReference[] {
        return get().unsentCancellations.filter((sos) => sos.alertId !== alertId);
      }

      return {
        unsentSos: null,
        unsentCancellations: [],
        queueSos: (unsentSos) => set({ unsentSos }),
        confirmSos: (alertId) => set({ unsentSos: getUnsentSosExcept(alertId) }),
        queueCancellation: ({ operationId, alertId }) =>
          set({
            unsentSos: getUnsentSosExcept(alertId),
            unsentCancellations: [...getCancellationsExcept(alertId), { operationId, alertId }],
          }),
        confirmCancellation: (alertId) =>
          set({ unsentCancellations: getCancellationsExcept(alertId) }),
      };
    },
    createPersistOptions<SosOutboxState, Outbox>({
      key: 'squadgrid.sosOutbox',
      version: 1,
      schema: outboxSchema,
    })
  )
);
