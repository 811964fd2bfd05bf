/** A retry toast that belongs to one screen, so that Retry never repeats an outdated request. */

import { useEffect, useRef } from 'react';

import { hideToast, showRetryToast } from '../services/toasts';

export interface RetryToast {
  showFailure: (message: string, onRetry: () => void) => void;
  /** Call before each new attempt. */
  hideFailure: () => void;
}

/** The toast closes when the screen unmounts, and when `requestInput` changes. */
export function useRetryToast(requestInput?: unknown): RetryToast {
  const isShownRef = useRef(false);

  function hideFailure(): void {
    if (isShownRef.current) hideToast();
    isShownRef.current = false;
  }

  function showFailure(message: string, onRetry: () => void): void {
    isShownRef.current = true;
    showRetryToast(message, onRetry);
  }

  useEffect(() => hideFailure, [requestInput]);

  return { showFailure, hideFailure };
}
