/** The invite link that opened the app, held until there is a callsign and a screen to show it. */

import { create } from 'zustand';

interface PendingInviteState {
  token: string | null;
  setToken: (token: string | null) => void;
}

export const usePendingInviteStore = create<PendingInviteState>()((set) => ({
  token: null,
  setToken: (token) => set({ token }),
}));
