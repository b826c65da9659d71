import { useEffect, useState } from 'react';
import { useAdapters } from './adapters';

/** Returns the current time, refreshed every `intervalMs` and whenever the clock is set. */
export function useNow(intervalMs = 30_000) {
  const { clock } = useAdapters();
  const [now, setNow] = useState(clock.now);
  useEffect(() => {
    const updateNow = () => setNow(clock.now());
    const timer = setInterval(updateNow, intervalMs);
    const unsubscribe = clock.subscribe(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, intervalMs]);
  return now;
}
