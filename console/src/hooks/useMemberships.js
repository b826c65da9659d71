import { useQuery } from '@tanstack/react-query';
import { fetchMembershipOverview, fetchMembers } from '../services/membershipsApi';
import { usePaginatedQuery } from './usePaginatedQuery';

export function useMembershipOverview() {
  return useQuery({ queryKey: ['membership', 'overview'], queryFn: fetchMembershipOverview });
}

export function useMemberList(params) {
  return usePaginatedQuery({ queryKey: ['membership', 'list'], fetchPage: fetchMembers, params });
}
