/** Narrow subscriptions to the live operation, so that a batch re-renders only what it changed. */

import { useState } from 'react';

import type { Position } from '../core/geo';
import { isLinkInterrupted } from '../core/location';
import { getMarkerPlayers } from '../core/players';
import type { Operation, Player } from '../services/api/schema.generated';
import { selectOwnPlayer, useLiveOperationStore } from '../state/liveOperationStore';
import { useLinkStatus } from './useLinkStatus';

type MarkerPlayer = Player & Position;

/** Returns null until the first snapshot arrives. */
export function useLiveOperation(): Operation | null {
  return useLiveOperationStore((state) => state.operation);
}

export function useOwnPlayer(): Player | null {
  return useLiveOperationStore(selectOwnPlayer);
}

/**
 * A player whom a batch did not mention keeps its object identity. While the link is interrupted
 * the markers are frozen, except that a player whom the server removes disappears.
 */
export function useMarkerPlayers(): MarkerPlayer[] {
  const players = useLiveOperationStore((state) => state.players);
  const ownPlayerNumber = useLiveOperationStore((state) => state.ownPlayerNumber);
  const isInterrupted = isLinkInterrupted(useLinkStatus());
  const [frozenPlayers, setFrozenPlayers] = useState<MarkerPlayer[] | null>(null);

  const markerPlayers = getMarkerPlayers(players, ownPlayerNumber);
  if (isInterrupted !== (frozenPlayers !== null)) {
    setFrozenPlayers(isInterrupted ? markerPlayers : null);
  }
  return frozenPlayers?.filter(({ playerNumber }) => players.has(playerNumber)) ?? markerPlayers;
}
