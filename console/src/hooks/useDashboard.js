import { useQuery } from '@tanstack/react-query';
import { fetchDashboard } from '../services/dashboardApi';
import { useToday } from './useServerTime';

// A membership sale changes the revenue without an event for operators.
const REFETCH_INTERVAL_MS = 60_000;

export function useDashboard() {
  return useQuery({
    queryKey: ['rides', 'dashboard', useToday()],
    queryFn: fetchDashboard,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}
