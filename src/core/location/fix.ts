/** A GPS fix, and the rule for how long it counts as the player's current position. */

import type { Position } from '../geo';

export interface LocationFix extends Position {
  accuracyM: number;
  /** When the receiver measured the position, in epoch milliseconds. */
  timestampMs: number;
}

const FIX_LIFETIME_MS = 20_000;
/** GPS is lost if a requested fix takes longer than this. */
export const FIX_REQUEST_TIMEOUT_MS = 10_000;

/**
 * Receivers stamp a fix with either the phone's clock or satellite time. These differ on a phone
 * whose clock is wrong, so the age is measured against the nearer of the two clocks.
 */
export function calculateFixAgeMs(
  fix: LocationFix,
  deviceNowMs: number,
  serverNowMs: number
): number {
  return Math.min(Math.abs(deviceNowMs - fix.timestampMs), Math.abs(serverNowMs - fix.timestampMs));
}

/** Returns the time until `fix` must be replaced, or 0 if it has expired or is invalid. */
export function calculateRemainingLifetimeMs(
  fix: LocationFix,
  deviceNowMs: number,
  serverNowMs: number
): number {
  // iOS marks an invalid fix with a negative accuracy.
  if (fix.accuracyM < 0) {
    return 0;
  }
  return Math.max(0, FIX_LIFETIME_MS - calculateFixAgeMs(fix, deviceNowMs, serverNowMs));
}
