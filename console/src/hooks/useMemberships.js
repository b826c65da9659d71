import { useQuery } from '@tanstack/react-query';
import { getMembershipOverview, listMembers } from '../services/membershipsApi';
import { usePaginatedQuery } from './usePaginatedQuery';

export function useMembershipOverview() {
  return useQuery({ queryKey: ['membership', 'overview'], queryFn: getMembershipOverview });
}

export function useMemberList(params) {
  return usePaginatedQuery({ queryKey: ['membership', 'list'], fetchPage: listMembers, params });
}
