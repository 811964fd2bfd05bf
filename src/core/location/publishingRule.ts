/** A position is published every 5 s or after 5 m of movement, and at most once a second. */

import { calculateDistanceMeters, type Position } from '../geo';

const MIN_INTERVAL_MS = 1_000;
const MAX_INTERVAL_MS = 5_000;
const MOVEMENT_THRESHOLD_METERS = 5;

export interface SentPosition {
  position: Position;
  sentAtMs: number;
}

/** Returns the time until `position` is due, or 0 if it is due at `nowMs`. */
export function calculatePublishDelayMs(
  lastSent: SentPosition | null,
  position: Position,
  nowMs: number
): number {
  // `nowMs` precedes `sentAtMs` after the phone's clock is set back.
  if (lastSent === null || nowMs < lastSent.sentAtMs) {
    return 0;
  }
  const hasMoved =
    calculateDistanceMeters(lastSent.position, position) >= MOVEMENT_THRESHOLD_METERS;
  const dueAtMs = lastSent.sentAtMs + (hasMoved ? MIN_INTERVAL_MS : MAX_INTERVAL_MS);
  return Math.max(0, dueAtMs - nowMs);
}
