/** Exponential backoff for retries that continue until they succeed. */

const INITIAL_DELAY_MS = 500;
const MAX_DELAY_MS = 10_000;

export interface RetryTimer {
  scheduleRetry: () => void;
  /** Cancels a scheduled retry and returns to the initial delay. */
  resetBackoff: () => void;
}

export function createRetryTimer(onRetry: () => void): RetryTimer {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let delayMs = INITIAL_DELAY_MS;

  return {
    scheduleRetry() {
      // Jitter keeps phones that were refused together from retrying together.
      const jitterFactor = 0.5 + Math.random() / 2;
      clearTimeout(timer);
      timer = setTimeout(onRetry, delayMs * jitterFactor);
      delayMs = Math.min(delayMs * 2, MAX_DELAY_MS);
    },
    resetBackoff() {
      clearTimeout(timer);
      delayMs = INITIAL_DELAY_MS;
    },
  };
}
