import { useTranslation } from 'react-i18next';
import { BackButton, RouteStrip } from '../../../../components';
import { CodeStrip } from '../../../../components/CodeStrip';
import { PushPrompt } from '../../../../components/PushPrompt';
import { RouteScreen } from '../../../../components/map/RouteScreen';
import { createRouteFocus } from '../../../../components/map/routeFocus';
import { useRideTracking } from '../../../../hooks/rideStatus';
import { formatReference } from '../../../../i18n/format';
import { DriverRow } from './DriverRow';
import { Headline } from './Headline';
import { RideActions } from './RideActions';
import { RideDetails } from './RideDetails';
import { RideNotices } from './RideNotices';
import { Timeline } from './Timeline';

export function RideOverview({ ride }) {
  const { t } = useTranslation();
  const tracking = useRideTracking(ride);
  const { pickup, dropoff, route_line: routeLine } = ride;
  const vehicle = tracking.position;
  const isOpen = ride.ended_at === null;
  const hasPickupCode = isOpen && ride.state !== 'picked_up' && ride.pickup_code !== null;

  return (
    <RouteScreen
      mapProps={{
        pickup,
        dropoff,
        routeLine,
        vehicle,
        isVehicleStale: tracking.isDelayed,
        focus: createRouteFocus({ points: [pickup, dropoff], routeLine, vehicle }),
      }}
      toolbar={<BackButton variant="floating" />}
      summary={
        <>
          <Headline ride={ride} tracking={tracking} />
          <RideNotices ride={ride} tracking={tracking} />
          {isOpen && ride.vehicle ? (
            <DriverRow name={ride.driver_first_name} vehicle={ride.vehicle} />
          ) : (
            <RouteStrip from={pickup.label} to={dropoff.label} />
          )}
          {hasPickupCode && (
            <CodeStrip
              isLarge
              label={t('rideStatus.pickupCode')}
              hint={t('rideStatus.pickupCodeHint')}
              code={ride.pickup_code}
            />
          )}
          {isOpen && !hasPickupCode && (
            <CodeStrip label={t('rideStatus.reference')} code={formatReference(ride.reference)} />
          )}
          {ride.state === 'confirmed' && <PushPrompt benefit="ride" />}
          <RideActions ride={ride} />
        </>
      }
    >
      <RideDetails ride={ride} />
      <Timeline entries={ride.timeline} />
    </RouteScreen>
  );
}
