import { useQuery } from '@tanstack/react-query';
import { fetchCompany, fetchPaymentOverview, fetchPayments } from '../services/paymentsApi';
import { usePaginatedQuery } from './usePaginatedQuery';

// Top-ups and the gateway's answers send operators no live event.
const REFETCH_INTERVAL_MS = 30_000;
const LIVE_OPTIONS = {
  meta: { domains: ['rides', 'membership'] },
  refetchInterval: REFETCH_INTERVAL_MS,
};

export function usePaymentList(params) {
  return usePaginatedQuery({
    queryKey: ['payments', 'list'],
    fetchPage: fetchPayments,
    params,
    ...LIVE_OPTIONS,
  });
}

export function usePaymentOverview() {
  return useQuery({
    queryKey: ['payments', 'overview'],
    queryFn: fetchPaymentOverview,
    ...LIVE_OPTIONS,
  });
}

export function useCompany() {
  return useQuery({ queryKey: ['payments', 'company'], queryFn: fetchCompany });
}
