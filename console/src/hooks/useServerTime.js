import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { fetchClock } from '../services/sessionApi';
import { toDateInput } from '../utils/localTime';

const CLOCK_INTERVAL_MS = 15_000;
const CLOCK_QUERY = { queryKey: ['clock'], queryFn: fetchClock, staleTime: CLOCK_INTERVAL_MS };

/** Polls the server's clock. `ClockGate` calls it, once for all pages. */
export function useClockPolling() {
  return useQuery({ ...CLOCK_QUERY, refetchInterval: CLOCK_INTERVAL_MS });
}

export function useClock() {
  return useQuery(CLOCK_QUERY);
}

/** Returns the server's time as a Date, at most `CLOCK_INTERVAL_MS` old while online. */
export function useServerTime() {
  const { now } = useClock().data;
  return useMemo(() => new Date(now), [now]);
}

/** Returns the server's local date, as "2027-01-14". */
export function useToday() {
  return toDateInput(useServerTime());
}
