/** Ignores a fix that the player cannot have reached, until several such fixes agree. */

import { calculateDistanceMeters } from '../geo';
import type { LocationFix } from './fix';

/** 180 km/h, so that a player in a vehicle is not filtered. */
const MAX_SPEED_METERS_PER_SECOND = 50;
const REQUIRED_AGREEING_FIX_COUNT = 3;

export interface JumpFilterState {
  acceptedFix: LocationFix | null;
  /** Consecutive ignored fixes that agree with one another, oldest first. */
  outliers: readonly LocationFix[];
}

export const INITIAL_JUMP_FILTER_STATE: JumpFilterState = { acceptedFix: null, outliers: [] };

/** Only the accuracy of `from` counts: a coarse `to`, as from a cell tower, is the usual jump. */
function isReachable(from: LocationFix, to: LocationFix): boolean {
  const elapsedSeconds = Math.max(1, Math.abs(to.timestampMs - from.timestampMs) / 1_000);
  const rangeMeters = from.accuracyM + MAX_SPEED_METERS_PER_SECOND * elapsedSeconds;
  return calculateDistanceMeters(from, to) <= rangeMeters;
}

/** `fix` was accepted if it is the `acceptedFix` of the result. */
export function applyJumpFilter(state: JumpFilterState, fix: LocationFix): JumpFilterState {
  const { acceptedFix, outliers } = state;
  if (acceptedFix === null || isReachable(acceptedFix, fix)) {
    return { acceptedFix: fix, outliers: [] };
  }
  // The same measurement delivered twice does not confirm itself.
  const agreeingFixes = outliers
    .filter((outlier) => outlier.timestampMs !== fix.timestampMs && isReachable(outlier, fix))
    .concat(fix);
  return agreeingFixes.length >= REQUIRED_AGREEING_FIX_COUNT
    ? { acceptedFix: fix, outliers: [] }
    : { acceptedFix, outliers: agreeingFixes };
}
