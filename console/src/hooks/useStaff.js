import { useQuery } from '@tanstack/react-query';
import { fetchAuditEntries, fetchOperators } from '../services/staffApi';
import { usePaginatedQuery } from './usePaginatedQuery';

export function useOperators() {
  return useQuery({ queryKey: ['staff'], queryFn: fetchOperators });
}

export function useAuditEntries(params) {
  return usePaginatedQuery({ queryKey: ['audit'], fetchPage: fetchAuditEntries, params });
}
