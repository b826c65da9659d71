import { useRide } from '../../../../hooks/rides';
import { STARTED_STATES } from '../../../../utils/rideStates';

export const isRideInProgress = (ride) => STARTED_STATES.includes(ride?.state);

/** Returns the `AreaMap` props that draw `ride` while it is in progress, and otherwise null. */
export function useRideInProgress(ride) {
  const isInProgress = isRideInProgress(ride);
  // Loading any next ride's detail also keeps its status screen available offline.
  const { data: detail } = useRide(ride?.id);
  if (!isInProgress) return null;
  return { pickup: ride.pickup, dropoff: ride.dropoff, routeLine: detail?.route_line };
}
