/** The visible players by player number. An unchanged player keeps its object identity. */

const MICRODEGREES_PER_DEGREE = 1e6;

export interface LivePlayer {
  playerNumber: number;
  state: 'active' | 'stale' | 'left';
  lat: number | null;
  lng: number | null;
  accuracyM: number | null;
  lastSeen: string;
}

type PositionRow = readonly [playerNumber: number, latE6: number, lngE6: number, accuracyM: number];

interface PlayerBatch<TPlayer extends LivePlayer> {
  serverTime: string;
  positions: readonly PositionRow[];
  updatedPlayers: readonly TPlayer[];
  removedPlayerNumbers: readonly number[];
}

interface BatchResult<TPlayer extends LivePlayer> {
  players: ReadonlyMap<number, TPlayer>;
  /** True if a position row names a player who is not in `players`: an update was missed. */
  hasUnknownPlayer: boolean;
}

export function indexPlayers<TPlayer extends LivePlayer>(
  players: readonly TPlayer[]
): ReadonlyMap<number, TPlayer> {
  return new Map(players.map((player) => [player.playerNumber, player]));
}

export function applyPlayerBatch<TPlayer extends LivePlayer>(
  previousPlayers: ReadonlyMap<number, TPlayer>,
  batch: PlayerBatch<TPlayer>
): BatchResult<TPlayer> {
  const players = new Map(previousPlayers);
  let hasUnknownPlayer = false;

  for (const playerNumber of batch.removedPlayerNumbers) {
    players.delete(playerNumber);
  }
  for (const player of batch.updatedPlayers) {
    players.set(player.playerNumber, player);
  }
  for (const [playerNumber, latE6, lngE6, accuracyM] of batch.positions) {
    const player = players.get(playerNumber);
    if (player === undefined) {
      hasUnknownPlayer = true;
      continue;
    }
    const changes: Partial<LivePlayer> = {
      state: 'active',
      lat: latE6 / MICRODEGREES_PER_DEGREE,
      lng: lngE6 / MICRODEGREES_PER_DEGREE,
      accuracyM,
      lastSeen: batch.serverTime,
    };
    // Spreading an object that was itself made by spreading takes about twice as long in V8.
    players.set(playerNumber, Object.assign({}, player, changes));
  }
  return { players, hasUnknownPlayer };
}
