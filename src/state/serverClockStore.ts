/** The difference between the server's clock and the phone's, which may be set wrongly. */

import { create } from 'zustand';

interface ServerClockState {
  offsetMs: number;
}

export const useServerClockStore = create<ServerClockState>()(() => ({ offsetMs: 0 }));

/** `serverTime` is the ISO 8601 timestamp of a message that has just arrived. */
export function recordServerTime(serverTime: string): void {
  useServerClockStore.setState({ offsetMs: Date.parse(serverTime) - Date.now() });
}

export function getServerNowMs(): number {
  return Date.now() + useServerClockStore.getState().offsetMs;
}
