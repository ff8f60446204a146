import { useEffect, useState } from 'react';

import { useServices } from './useServices';

/**
 * Returns epoch milliseconds, refreshed every `intervalMs` and on foreground. Each refresh renders
 * the caller, so call it in the smallest component that shows the time.
 */
export function useCurrentTime(intervalMs: number): number {
  const { lifecycle } = useServices();
  const [currentTime, setCurrentTime] = useState(Date.now);

  useEffect(() => {
    const refreshTime = (): void => setCurrentTime(Date.now());
    const timer = setInterval(refreshTime, intervalMs);
    const unsubscribe = lifecycle.subscribe(refreshTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [intervalMs, lifecycle]);

  return currentTime;
}
