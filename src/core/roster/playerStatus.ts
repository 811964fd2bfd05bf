/** Where a player is relative to the user, or when the player was last heard from. */

import {
  calculateBearingDegrees,
  calculateDistanceMeters,
  formatCompassPoint,
  formatDistance,
  type Position,
} from '../geo';
import { hasPosition, type LivePlayer } from '../players';
import { formatAge } from '../time';

const MAX_CURRENT_AGE_MS = 60_000;

/** An offline phone never learns that a player went stale, so the age of `lastSeen` counts too. */
export function isPlayerCurrent(player: LivePlayer, nowMs: number): boolean {
  return player.state === 'active' && nowMs - Date.parse(player.lastSeen) <= MAX_CURRENT_AGE_MS;
}

/** Returns a short status such as "61 m NW" or "Last seen 4 min ago". */
export function formatPlayerStatus(
  player: LivePlayer,
  ownPosition: Position | null,
  nowMs: number
): string {
  if (!isPlayerCurrent(player, nowMs)) return `Last seen ${formatAge(player.lastSeen, nowMs)}`;
  if (!hasPosition(player)) return 'No GPS fix yet';
  if (ownPosition === null) return 'Active';
  const distance = formatDistance(calculateDistanceMeters(ownPosition, player));
  return `${distance} ${formatCompassPoint(calculateBearingDegrees(ownPosition, player))}`;
}
