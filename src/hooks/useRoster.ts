/** The players whom the user may list: those on the live feed and, for the commander, all others. */

import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useThrottledCallback } from 'use-debounce';

import { getRoster } from '../services/api/roster';
import type { Operation, Player, RosterEntry } from '../services/api/schema.generated';
import { useLiveOperationStore } from '../state/liveOperationStore';
import { rosterKeys } from '../state/queryKeys';
import { useServices } from '../state/ServicesContext';

const MIN_REFETCH_INTERVAL_MS = 3_000;

export interface RosterState {
  /** A `RosterEntry` is a player whose position the user may not see. */
  players: (Player | RosterEntry)[];
  hasFailed: boolean;
  refetchRoster: () => void;
}

export function useRoster(operation: Operation): RosterState {
  const { apiClient } = useServices();
  const livePlayers = useLiveOperationStore((state) => state.players);
  const {
    data: entries = [],
    isError,
    refetch,
  } = useQuery({
    queryKey: rosterKeys.detail(operation.id),
    queryFn: ({ signal }) => getRoster(apiClient, operation.id, signal),
    enabled: operation.isCommander,
  });
  const refetchRoster = (): void => void refetch({ cancelRefetch: false });
  const refetchThrottled = useThrottledCallback(refetchRoster, MIN_REFETCH_INTERVAL_MS);

  // Each snapshot and each change of a count replaces `operation`.
  useEffect(() => {
    if (operation.isCommander) refetchThrottled();
  }, [operation, refetchThrottled]);

  const hiddenPlayers = entries.filter(({ playerNumber }) => !livePlayers.has(playerNumber));
  return {
    players: [...livePlayers.values(), ...hiddenPlayers],
    hasFailed: isError,
    refetchRoster,
  };
}
