/**
 * The publishing rule for the background. Android runs no timers there between two location
 * tasks, so nothing depends on one: each call decides from the clock what is due.
 */

import throttle from 'lodash/throttle';

import {
  applyJumpFilter,
  calculatePublishDelayMs,
  calculateRemainingLifetimeMs,
  FIX_REQUEST_TIMEOUT_MS,
  INITIAL_JUMP_FILTER_STATE,
  type LocationFix,
  type SentPosition,
} from '../../core/location';
import type { LocationService } from '../device/types';

export interface BackgroundPublisher {
  hasCurrentFix: () => boolean;
  /** Takes any new fixes, and sends the newest current one if it is due. */
  publishIfDue: (
    newFixes: readonly LocationFix[],
    sendFix: (fix: LocationFix) => Promise<void>
  ) => Promise<void>;
}

export function createBackgroundPublisher(
  location: LocationService,
  getServerNowMs: () => number
): BackgroundPublisher {
  let filterState = INITIAL_JUMP_FILTER_STATE;
  let lastSent: SentPosition | null = null;
  let isSending = false;
  const requestFixIfDue = throttle(requestFix, FIX_REQUEST_TIMEOUT_MS, { trailing: false });

  function isCurrent(fix: LocationFix): boolean {
    return calculateRemainingLifetimeMs(fix, Date.now(), getServerNowMs()) > 0;
  }

  function getCurrentFix(): LocationFix | null {
    const { acceptedFix } = filterState;
    return acceptedFix !== null && isCurrent(acceptedFix) ? acceptedFix : null;
  }

  function addFixes(fixes: readonly LocationFix[]): void {
    const newestTimestampMs = getCurrentFix()?.timestampMs ?? -Infinity;
    filterState = fixes
      .filter((fix) => isCurrent(fix) && fix.timestampMs > newestTimestampMs)
      .sort((first, second) => first.timestampMs - second.timestampMs)
      .reduce(applyJumpFilter, filterState);
  }

  function requestFix(): void {
    // A rejection means that GPS is lost. A later call requests again.
    location.getCurrentFix().then(
      (fix) => addFixes([fix]),
      () => undefined
    );
  }

  return {
    hasCurrentFix: () => getCurrentFix() !== null,

    async publishIfDue(newFixes, sendFix) {
      addFixes(newFixes);
      const fix = getCurrentFix();
      if (fix === null) {
        requestFixIfDue();
        return;
      }
      // Concurrent requests could arrive out of order.
      if (isSending || calculatePublishDelayMs(lastSent, fix, Date.now()) > 0) {
        return;
      }
      lastSent = { position: fix, sentAtMs: Date.now() };
      isSending = true;
      try {
        await sendFix(fix);
      } finally {
        isSending = false;
      }
    },
  };
}
