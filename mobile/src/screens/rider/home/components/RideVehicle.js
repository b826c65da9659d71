import { VehicleMarker } from '../../../../components/map/VehicleMarker';
import { useRideTracking } from '../../../../hooks/rideStatus';

/** A child of `AreaMap`, so that position updates do not render the whole screen again. */
export function RideVehicle({ ride }) {
  const { position, isDelayed } = useRideTracking(ride);
  return position ? <VehicleMarker point={position} isStale={isDelayed} /> : null;
}
