import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 1000;

/** Counts down from `durationSec` by the clock, so that time spent in another app counts too. */
export function useCountdown(durationSec: number): { remainingSec: number; restart: () => void } {
  const [startMs, setStartMs] = useState(Date.now);
  const [nowMs, setNowMs] = useState(startMs);
  const elapsedSec = Math.max(0, Math.round((nowMs - startMs) / 1000));
  const remainingSec = Math.max(0, durationSec - elapsedSec);
  const isRunning = remainingSec > 0;

  useEffect(() => {
    if (!isRunning) return;
    const interval = setInterval(() => setNowMs(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isRunning]);

  return { remainingSec, restart: () => setStartMs(Date.now()) };
}
