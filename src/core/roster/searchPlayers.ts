/** Finds players by a part of their callsign, without regard to case and accents. */

import deburr from 'lodash/deburr';

function normalizeForSearch(text: string): string {
  return deburr(text.normalize('NFD')).trim().replace(/\s+/g, ' ').toLowerCase();
}

/** A blank `search` matches every player. */
export function searchPlayers<TPlayer extends { displayCallsign: string }>(
  players: readonly TPlayer[],
  search: string
): TPlayer[] {
  const searchKey = normalizeForSearch(search);
  return players.filter((player) => normalizeForSearch(player.displayCallsign).includes(searchKey));
}
