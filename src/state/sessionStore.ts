/** The operation that this device is in, kept across restarts. The navigator follows `session`. */

import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Position } from '../core/geo';
import type { ExitReason } from '../services/api/exitReason';
import { createPersistOptions } from '../services/storage/persistOptions';

const localSessionSchema = z.object({
  operationId: z.string(),
  unitId: z.string(),
  /** A cache: the server decides what is unlocked, and each snapshot replaces this list. */
  unlockedUnitIds: z.array(z.string()),
  /** As of the last snapshot, so that a change made while the app was closed is announced. */
  isMarshal: z.boolean().default(false),
  target: z.object({ lat: z.number(), lng: z.number() }).nullable(),
});

const storedSessionSchema = z.object({
  session: localSessionSchema.nullable(),
  /** The operation that the player has left, until the server acknowledges `leave`. */
  pendingLeaveOperationId: z.string().nullable(),
});

type LocalSession = z.infer<typeof localSessionSchema>;
type StoredSession = z.infer<typeof storedSessionSchema>;

/** Why the server closed the session, for the Lobby to show. */
export interface ExitNotice {
  reason: ExitReason;
  operationName: string | null;
  /** The session ended before the player's SOS reached the server. */
  hasUnsentSos: boolean;
}

interface SessionState extends StoredSession {
  exitNotice: ExitNotice | null;
  startSession: (operationId: string, unitId: string) => void;
  updateSession: (changes: Partial<Omit<LocalSession, 'operationId'>>) => void;
  setTarget: (target: Position | null) => void;
  leaveSession: () => void;
  confirmLeave: () => void;
  closeSession: (exitNotice: ExitNotice) => void;
  dismissExitNotice: () => void;
}

export const useSessionStore = create<SessionState>()(
  persist(
    (set, get) => ({
      session: null,
      pendingLeaveOperationId: null,
      exitNotice: null,

      startSession: (operationId, unitId) =>
        set({
          session: { operationId, unitId, unlockedUnitIds: [], isMarshal: false, target: null },
          // Joining replaced the previous membership, and a late `leave` could end the new one.
          pendingLeaveOperationId: null,
          exitNotice: null,
        }),
      updateSession: (changes) =>
        set(({ session }) => ({ session: session && { ...session, ...changes } })),
      setTarget: (target) => get().updateSession({ target }),
      leaveSession: () => {
        const { session } = get();
        if (session !== null) {
          set({ session: null, pendingLeaveOperationId: session.operationId });
        }
      },
      confirmLeave: () => set({ pendingLeaveOperationId: null }),
      closeSession: (exitNotice) => set({ session: null, exitNotice }),
      dismissExitNotice: () => set({ exitNotice: null }),
    }),
    createPersistOptions<SessionState, StoredSession>({
      key: 'squadgrid.session',
      version: 1,
      schema: storedSessionSchema,
    })
  )
);

export function selectOperationId({ session }: SessionState): string | null {
  return session?.operationId ?? null;
}

export function isJoinedOperation(operationId: string): boolean {
  return selectOperationId(useSessionStore.getState()) === operationId;
}
