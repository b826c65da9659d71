import { Van } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useArea } from '../../hooks/useArea';
import { useLocatedVehicles, useTrip } from '../../hooks/useDispatch';
import { formatTime } from '../../utils/formatters';
import { BaseMap, MapMarker, MapRoute } from '../map';

const CELL_SIZE_DEG = 0.04;
const MOVING_STATES = ['en_route', 'picked_up'];

/** The camera fits the grid cell of each vehicle, so that it does not move with each position. */
function listCellCorners({ position }) {
  return [Math.floor, Math.ceil].map((round) => ({
    lat: round(position.lat / CELL_SIZE_DEG) * CELL_SIZE_DEG,
    lng: round(position.lng / CELL_SIZE_DEG) * CELL_SIZE_DEG,
  }));
}

function VehicleMarker({ vehicle, isSilent }) {
  const { t } = useTranslation('dispatch');
  const { lat, lng, recorded_at } = vehicle.position;
  const isMoving = vehicle.trips.some((trip) =>
    trip.rides.some((ride) => MOVING_STATES.includes(ride.state)),
  );
  const label = t('map.vehicle', { vehicle: vehicle.name, time: formatTime(recorded_at) });
  return (
    <MapMarker lat={lat} lng={lng} zIndex={2}>
      <div
        role="img"
        aria-label={label}
        title={label}
        className={`relative rounded-full p-2 ${isMoving ? 'bg-primary/15' : ''}`}
      >
        <div
          className={`rounded-full border-3 border-white p-1.5 text-white ${isSilent ? 'bg-danger-solid' : 'bg-deep'}`}
        >
          <Van aria-hidden className="size-4" />
        </div>
        <span className="absolute top-full left-1/2 -mt-2 max-w-24 -translate-x-1/2 truncate rounded bg-deep px-1.5 font-sans text-[11px]/4 font-semibold text-white">
          {vehicle.name}
        </span>
      </div>
    </MapMarker>
  );
}

/** The vehicles at their live positions, and the route of the trip `tripId`. */
export default function DispatchMap({ vehicles, warnings, tripId }) {
  const { t } = useTranslation('dispatch');
  const routeLine = useTrip(tripId).data?.route_line;
  const communes = useArea().data?.communes;
  const locatedVehicles = useLocatedVehicles(vehicles);
  const focus = [...(routeLine ?? communes ?? []), ...locatedVehicles.flatMap(listCellCorners)];
  const silentNames = warnings
    .filter(({ kind }) => kind === 'silent_vehicle')
    .map((warning) => warning.vehicle_name);
  return (
    <BaseMap className="h-95" label={t('map.label')} focus={focus}>
      {routeLine && <MapRoute coordinates={routeLine} />}
      {locatedVehicles.map((vehicle) => (
        <VehicleMarker
          key={vehicle.id}
          vehicle={vehicle}
          isSilent={silentNames.includes(vehicle.name)}
        />
      ))}
    </BaseMap>
  );
}
