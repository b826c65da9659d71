import { useQuery } from '@tanstack/react-query';
import { PERSISTED } from '../services/queryClient';
import { fetchRide, fetchRides } from '../services/ridesApi';
import { usePagedQuery } from './pagination';

export const getRideKey = (rideId) => ['rides', 'detail', rideId];

export function useRide(rideId) {
  return useQuery({
    ...PERSISTED,
    queryKey: getRideKey(rideId),
    queryFn: () => fetchRide(rideId),
    enabled: Boolean(rideId),
  });
}

/** `period` is upcoming, past or undefined (all). `riderId` selects a parent's child. */
export function useRideList({ period, riderId }) {
  return usePagedQuery({
    ...PERSISTED,
    queryKey: ['rides', 'list', { period, riderId }],
    fetchPage: (cursor) => fetchRides({ period, riderId, cursor }),
  });
}
