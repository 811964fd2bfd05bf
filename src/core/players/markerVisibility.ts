/** Which players get a marker. The server has already withheld those the viewer may not see. */

import type { Position } from '../geo';
import type { LivePlayer } from './livePlayers';

export function hasPosition<TPlayer extends LivePlayer>(
  player: TPlayer
): player is TPlayer & Position {
  return player.lat !== null && player.lng !== null;
}

/** Returns the other active players who have a position, ordered by player number. */
export function getMarkerPlayers<TPlayer extends LivePlayer>(
  players: ReadonlyMap<number, TPlayer>,
  ownPlayerNumber: number | null
): (TPlayer & Position)[] {
  return [...players.values()]
    .filter((player) => player.state === 'active' && player.playerNumber !== ownPlayerNumber)
    .filter(hasPosition)
    .sort((first, second) => first.playerNumber - second.playerNumber);
}
