/** Narrow subscriptions to the live operation, so that a batch re-renders only what it changed. */

import type { Position } from '../core/geo';
import { getMarkerPlayers } from '../core/players';
import type { Operation, Player } from '../services/api/schema.generated';
import { useLiveOperationStore } from '../state/liveOperationStore';

/** Returns null until the first snapshot arrives. */
export function useLiveOperation(): Operation | null {
  return useLiveOperationStore((state) => state.operation);
}

export function useOwnPlayer(): Player | null {
  return useLiveOperationStore(({ players, ownPlayerNumber }) =>
    ownPlayerNumber === null ? null : (players.get(ownPlayerNumber) ?? null)
  );
}

/** A player whom a batch did not mention keeps its object identity. */
export function useMarkerPlayers(): (Player & Position)[] {
  const players = useLiveOperationStore((state) => state.players);
  const ownPlayerNumber = useLiveOperationStore((state) => state.ownPlayerNumber);
  return getMarkerPlayers(players, ownPlayerNumber);
}
