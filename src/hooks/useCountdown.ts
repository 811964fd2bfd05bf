/** Counts whole seconds down to a deadline, so time spent in the background counts too. */

import { useEffect, useState } from 'react';

export interface Countdown {
  /** Zero when the countdown is not running. */
  remainingSeconds: number;
  startCountdown: (durationSeconds: number) => void;
}

export function useCountdown(): Countdown {
  const [deadlineMs, setDeadlineMs] = useState(0);
  const [remainingSeconds, setRemainingSeconds] = useState(0);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const intervalId = setInterval(() => {
      setRemainingSeconds(Math.max(0, Math.round((deadlineMs - Date.now()) / 1000)));
    }, 1000);
    return () => clearInterval(intervalId);
  }, [deadlineMs, isRunning]);

  function startCountdown(durationSeconds: number): void {
    setDeadlineMs(Date.now() + durationSeconds * 1000);
    setRemainingSeconds(durationSeconds);
  }

  return { remainingSeconds, startCountdown };
}
