import { useEffect, useState } from 'react';

import { useServices } from './useServices';

const TICK_INTERVAL_MS = 15_000;

/** The time in epoch milliseconds, for content that changes as the clock passes. */
export function useCurrentTime(): number {
  const { system } = useServices();
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const updateTime = (): void => setNowMs(Date.now());
    const timer = setInterval(updateTime, TICK_INTERVAL_MS);
    // Timers do not run while the app is suspended.
    const unsubscribe = system.watchForeground(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [system]);

  return nowMs;
}
