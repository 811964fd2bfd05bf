/** The joined operation as the socket last reported it. A lost connection leaves it in place. */

import { create } from 'zustand';

import type { ConnectionStatus } from '../core/location';
import { applyPlayerBatch, indexPlayers } from '../core/players';
import type {
  MemberCountEvent,
  Operation,
  OperationSnapshot,
  Overlay,
  Player,
  PlayerIdentity,
  PlayersEvent,
} from '../services/api/schema.generated';
import type { CachedOperation } from '../services/storage/operationCache';

interface LiveOperationState {
  operation: Operation | null;
  ownPlayerNumber: number | null;
  players: ReadonlyMap<number, Player>;
  /** Of every force, including those whose positions are not visible. */
  marshals: readonly PlayerIdentity[];
  connectionStatus: ConnectionStatus;
  /** True while a sent position has not come back from the server in time. */
  isEchoOverdue: boolean;
  applySnapshot: (snapshot: OperationSnapshot) => void;
  applyCache: (cache: CachedOperation) => void;
  applyPlayersEvent: (event: PlayersEvent) => { hasUnknownPlayer: boolean };
  applyCountEvent: (event: MemberCountEvent) => void;
  setOverlay: (overlay: Overlay | null) => void;
  setForcesLocked: (areForcesLocked: boolean) => void;
  setOwnHit: (isHit: boolean) => void;
  setConnectionStatus: (connectionStatus: ConnectionStatus) => void;
  setEchoOverdue: (isEchoOverdue: boolean) => void;
  clearOperation: () => void;
}

export function selectOwnPlayer({ players, ownPlayerNumber }: LiveOperationState): Player | null {
  return ownPlayerNumber === null ? null : (players.get(ownPlayerNumber) ?? null);
}

function replaceCounts(
  operation: Operation,
  { activeCount, activeCountByUnitId }: MemberCountEvent
): Operation {
  const forces = operation.forces.map((force) => ({
    ...force,
    units: force.units.map((unit) => ({ ...unit, activeCount: activeCountByUnitId[unit.id] ?? 0 })),
  }));
  return { ...operation, activeCount, forces };
}

export const useLiveOperationStore = create<LiveOperationState>()((set, get, store) => ({
  operation: null,
  ownPlayerNumber: null,
  players: new Map(),
  marshals: [],
  connectionStatus: 'connecting',
  isEchoOverdue: false,

  applySnapshot: ({ operation, ownPlayerNumber, players, marshals }) =>
    set({ operation, ownPlayerNumber, players: indexPlayers(players), marshals }),
  applyCache: ({ operation, ownPlayer }) =>
    set({ operation, ownPlayerNumber: ownPlayer.playerNumber, players: indexPlayers([ownPlayer]) }),
  applyPlayersEvent: (event) => {
    const { players, hasUnknownPlayer } = applyPlayerBatch(get().players, event);
    set({ players });
    return { hasUnknownPlayer };
  },
  applyCountEvent: (event) =>
    set(({ operation }) => ({ operation: operation && replaceCounts(operation, event) })),
  setOverlay: (overlay) =>
    set(({ operation }) => ({ operation: operation && { ...operation, overlay } })),
  setForcesLocked: (areForcesLocked) =>
    set(({ operation }) => ({ operation: operation && { ...operation, areForcesLocked } })),
  setOwnHit: (isHit) => {
    const ownPlayer = selectOwnPlayer(get());
    if (ownPlayer) {
      set({ players: new Map(get().players).set(ownPlayer.playerNumber, { ...ownPlayer, isHit }) });
    }
  },
  setConnectionStatus: (connectionStatus) => set({ connectionStatus }),
  setEchoOverdue: (isEchoOverdue) => set({ isEchoOverdue }),
  clearOperation: () => set(store.getInitialState()),
}));
