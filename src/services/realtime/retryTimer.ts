/** Exponential backoff for refusals by the server, which Socket.IO itself does not retry. */

const INITIAL_DELAY_MS = 500;
const MAX_DELAY_MS = 10_000;

export interface RetryTimer {
  schedule: () => void;
  /** Cancels a scheduled retry and returns to the initial delay. */
  reset: () => void;
}

export function createRetryTimer(onRetry: () => void): RetryTimer {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let delayMs = INITIAL_DELAY_MS;

  return {
    schedule() {
      // Jitter keeps phones that were refused together from retrying together.
      const jitterFactor = 0.5 + Math.random() / 2;
      clearTimeout(timer);
      timer = setTimeout(onRetry, delayMs * jitterFactor);
      delayMs = Math.min(delayMs * 2, MAX_DELAY_MS);
    },
    reset() {
      clearTimeout(timer);
      delayMs = INITIAL_DELAY_MS;
    },
  };
}
