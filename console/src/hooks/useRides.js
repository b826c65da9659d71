import { useQuery } from '@tanstack/react-query';
import { fetchRide, fetchRides } from '../services/ridesApi';
import { usePaginatedQuery } from './usePaginatedQuery';

export function useRides(params) {
  return usePaginatedQuery({ queryKey: ['rides', 'list'], fetchPage: fetchRides, params });
}

export function useRide(rideId) {
  return useQuery({ queryKey: ['rides', 'detail', rideId], queryFn: () => fetchRide(rideId) });
}
