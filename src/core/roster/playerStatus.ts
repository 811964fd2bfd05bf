/** Where a player is relative to the user, or when the player was last heard from. */

import { formatRelativePosition, type Position } from '../geo';
import { hasPosition, type LivePlayer } from '../players';
import { formatAge } from '../time';

const MAX_CURRENT_AGE_MS = 60_000;

/** A player whose position and `lastSeen` the user may not see. */
type HiddenPlayer = Pick<LivePlayer, 'state'>;

export function isVisiblePlayer<TPlayer extends HiddenPlayer>(
  player: TPlayer
): player is Extract<TPlayer, LivePlayer> {
  return 'lastSeen' in player;
}

/** An offline phone never learns that a player went stale, so the age of `lastSeen` counts too. */
export function isPlayerCurrent(player: LivePlayer | HiddenPlayer, nowMs: number): boolean {
  const isOutdated =
    isVisiblePlayer(player) && nowMs - Date.parse(player.lastSeen) > MAX_CURRENT_AGE_MS;
  return player.state === 'active' && !isOutdated;
}

/** Returns a short status such as "61 m NW" or "Last seen 4 min ago". */
export function formatPlayerStatus(
  player: LivePlayer | HiddenPlayer,
  ownPosition: Position | null,
  nowMs: number
): string {
  if (!isVisiblePlayer(player)) return player.state === 'active' ? 'Active' : 'Not active';
  if (!isPlayerCurrent(player, nowMs)) return `Last seen ${formatAge(player.lastSeen, nowMs)}`;
  if (!hasPosition(player)) return 'No GPS fix yet';
  if (ownPosition === null) return 'Active';
  return formatRelativePosition(ownPosition, player);
}
