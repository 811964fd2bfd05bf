import { useEffect, useState } from 'react';

import { getServerNowMs, useServerClockStore } from '../state/serverClockStore';

/** Returns the server's time in epoch milliseconds, updated every `intervalMs`. */
export function useServerNow(intervalMs = 10_000): number {
  const [nowMs, setNowMs] = useState(getServerNowMs);

  useEffect(() => {
    const updateNow = (): void => setNowMs(getServerNowMs());
    const timer = setInterval(updateNow, intervalMs);
    const unsubscribe = useServerClockStore.subscribe(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [intervalMs]);

  return nowMs;
}
