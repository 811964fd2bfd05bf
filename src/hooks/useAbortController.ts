/** Cancels a screen's request when the screen closes; a mutation would otherwise keep retrying. */

import { useEffect, useRef } from 'react';

export interface AbortControls {
  /** Returns the signal for a new request. */
  createSignal: () => AbortSignal;
  abortRequest: () => void;
}

export function useAbortController(): AbortControls {
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    createSignal: () => {
      controllerRef.current = new AbortController();
      return controllerRef.current.signal;
    },
    abortRequest: () => controllerRef.current?.abort(),
  };
}
