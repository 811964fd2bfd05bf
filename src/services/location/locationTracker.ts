/** Turns the platform's location watcher into current fixes, and detects the loss of GPS. */

import {
  applyJumpFilter,
  calculateRemainingLifetimeMs,
  FIX_REQUEST_TIMEOUT_MS,
  INITIAL_JUMP_FILTER_STATE,
  type LocationFix,
} from '../../core/location';
import type { LocationService, Subscription } from '../device/types';

const RESTART_DELAY_MS = 2_000;

export interface LocationTrackerOptions {
  getServerNowMs: () => number;
  /** The fix stays current until the next `onFix` or `onLoss`. */
  onFix: (fix: LocationFix) => void;
  onLoss: () => void;
}

/** Returns a function that stops tracking. */
export function startLocationTracker(
  location: LocationService,
  { getServerNowMs, onFix, onLoss }: LocationTrackerOptions
): () => void {
  let isStopped = false;
  let filterState = INITIAL_JUMP_FILTER_STATE;
  let watcher: Promise<Subscription | void> | undefined;
  let fixTimer: ReturnType<typeof setTimeout> | undefined;
  let restartTimer: ReturnType<typeof setTimeout> | undefined;

  function handleFix(fix: LocationFix): void {
    const remainingLifetimeMs = calculateRemainingLifetimeMs(fix, Date.now(), getServerNowMs());
    if (isStopped || remainingLifetimeMs === 0) {
      return;
    }
    filterState = applyJumpFilter(filterState, fix);
    if (filterState.acceptedFix !== fix) {
      return;
    }
    clearTimeout(fixTimer);
    fixTimer = setTimeout(requestFix, remainingLifetimeMs);
    onFix(fix);
  }

  /** The watcher is silent both on a still phone and without GPS; only a request tells which. */
  function requestFix(): void {
    clearTimeout(fixTimer);
    fixTimer = setTimeout(handleLoss, FIX_REQUEST_TIMEOUT_MS);
    // A rejection is left to the timeout, since the watcher may still deliver a fix before it.
    location.getCurrentFix().then(handleFix, () => undefined);
  }

  function handleLoss(): void {
    if (isStopped) {
      return;
    }
    clearTimeout(restartTimer);
    restartTimer = setTimeout(restartWatcher, RESTART_DELAY_MS);
    onLoss();
  }

  function stopWatcher(): void {
    void watcher?.then((subscription) => subscription?.remove());
  }

  function restartWatcher(): void {
    stopWatcher();
    watcher = location.watchFixes(handleFix, handleLoss).catch(handleLoss);
    requestFix();
  }

  restartWatcher();

  return () => {
    isStopped = true;
    clearTimeout(fixTimer);
    clearTimeout(restartTimer);
    stopWatcher();
  };
}
