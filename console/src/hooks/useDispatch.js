import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  assignTrip,
  fetchDispatchBoard,
  fetchDispatchSettings,
  fetchTrip,
} from '../services/dispatchApi';
import { useAction } from './useAction';
import { useLiveEvent } from './useLiveEvent';

// Warnings and delays also change with time alone, which no event announces.
const REFRESH_INTERVAL_MS = 15_000;

/** `timelineStartsAt` is an ISO instant, or null to follow the current time. */
export function useDispatchBoard(timelineStartsAt) {
  return useQuery({
    queryKey: ['fleet', 'board', timelineStartsAt],
    queryFn: () => fetchDispatchBoard({ timeline_starts_at: timelineStartsAt }),
    meta: { domains: ['rides', 'support'] },
    refetchInterval: REFRESH_INTERVAL_MS,
    placeholderData: keepPreviousData,
  });
}

export function useTrip(tripId) {
  return useQuery({
    queryKey: ['fleet', 'trip', tripId],
    queryFn: () => fetchTrip(tripId),
    enabled: Boolean(tripId),
    meta: { domains: ['rides'] },
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}

export function useDispatchSettings() {
  return useQuery({ queryKey: ['fleet', 'settings'], queryFn: fetchDispatchSettings });
}

/** The action takes one of the trip's vehicle options, and consents to the delay that it shows. */
export function useTripAssignment(trip) {
  const { t } = useTranslation('dispatch');
  return useAction(
    (option) =>
      assignTrip(trip.id, {
        vehicle_id: option.vehicle_id,
        allows_delay: option.delay_min > 0,
        is_reassignment: trip.is_assigned,
      }),
    { successMessage: (_, option) => t('assigned', { vehicle: option.vehicle_name }) },
  );
}

/** Returns the `vehicles` that have a position, each with the newest one from board or socket. */
export function useLocatedVehicles(vehicles) {
  const [positionsByVehicleId, setPositionsByVehicleId] = useState({});
  useLiveEvent('position', (event) =>
    setPositionsByVehicleId((positions) => ({ ...positions, [event.vehicle_id]: event })),
  );
  return vehicles.flatMap((vehicle) => {
    const [position] = [vehicle.position, positionsByVehicleId[vehicle.id]]
      .filter(Boolean)
      .sort((first, second) => new Date(second.recorded_at) - new Date(first.recorded_at));
    return position ? [{ ...vehicle, position }] : [];
  });
}
