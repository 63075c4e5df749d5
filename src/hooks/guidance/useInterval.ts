import { useEffect, useEffectEvent } from 'react';

/** Calls the latest `onTick` every `intervalMs` while `isEnabled`. */
export function useInterval(onTick: () => void, intervalMs: number, isEnabled: boolean): void {
  const handleTick = useEffectEvent(onTick);

  useEffect(() => {
    if (!isEnabled) return undefined;
    const timer = setInterval(() => handleTick(), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, isEnabled]);
}
