/** The operation being created, shared by its two form steps. Never persisted: it holds passwords. */

import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import {
  createDefaultStructure,
  type OperationDetails,
  type StructureDraft,
} from '../core/operation';

interface OperationDraftState {
  /** Null until step 1 is submitted. Every Save of a draft sends the same `id`, so it is idempotent. */
  details: (OperationDetails & { id: string }) | null;
  forces: StructureDraft;
  isStructureEdited: boolean;
  setDetails: (details: OperationDetails) => void;
  setForces: (forces: StructureDraft) => void;
  clearDraft: () => void;
}

export const useOperationDraftStore = create<OperationDraftState>()((set, get, store) => ({
  details: null,
  forces: createDefaultStructure(),
  isStructureEdited: false,
  setDetails: (details) => set({ details: { ...details, id: get().details?.id ?? randomUUID() } }),
  setForces: (forces) => set({ forces, isStructureEdited: true }),
  clearDraft: () => set(store.getInitialState()),
}));
