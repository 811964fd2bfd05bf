/** Applies the publishing rule to the current fix, and resends it while the phone lies still. */

import { calculatePublishDelayMs, type LocationFix, type SentPosition } from '../../core/location';

export interface PositionPublisher {
  /** Replaces the fix to publish. Null stops publishing. */
  setFix: (fix: LocationFix | null) => void;
}

export function createPositionPublisher(sendFix: (fix: LocationFix) => void): PositionPublisher {
  let lastSent: SentPosition | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function publishWhenDue(fix: LocationFix): void {
    const nowMs = Date.now();
    if (calculatePublishDelayMs(lastSent, fix, nowMs) === 0) {
      lastSent = { position: fix, sentAtMs: nowMs };
      sendFix(fix);
    }
    timer = setTimeout(() => publishWhenDue(fix), calculatePublishDelayMs(lastSent, fix, nowMs));
  }

  return {
    setFix(fix) {
      clearTimeout(timer);
      if (fix !== null) {
        publishWhenDue(fix);
      }
    },
  };
}
