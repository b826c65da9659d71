import { useTranslation } from 'react-i18next';
import { Column, Divider, ListRow, Text } from '../../../../components';
import { PriceBreakdown } from '../../../../components/rides/PriceBreakdown';
import { describeLoad } from '../../../../components/rides/describeLoad';
import { useNow } from '../../../../hooks/clock';
import {
  formatDateTime,
  formatDistance,
  formatDuration,
  formatReference,
} from '../../../../i18n/format';
import { UNSERVED_STATES } from '../../../../utils/rideStates';

export function RideDetails({ ride }) {
  const { t } = useTranslation();
  const now = useNow();
  const load = describeLoad({
    passengers: ride.passengers,
    skiCount: ride.ski_count,
    bagCount: ride.bag_count,
    childSeatCount: ride.child_seat_count,
  });
  const service = [
    t(`common.services.${ride.service}`),
    formatDistance(ride.distance_m),
    formatDuration(ride.duration_s),
  ].join(' · ');
  return (
    <Column gap="sm">
      <Divider />
      <Text variant="bodyStrong" role="heading">
        {t('rideStatus.details.title', { reference: formatReference(ride.reference) })}
      </Text>
      <ListRow
        icon="trip-origin"
        title={ride.pickup.label}
        subtitle={`${ride.pickup.commune} · ${formatDateTime(ride.planned_pickup_at, now)}`}
      />
      <ListRow icon="flag" title={ride.dropoff.label} subtitle={ride.dropoff.commune} />
      <ListRow icon="group" title={load} subtitle={service} />
      {Boolean(ride.transport_number) && (
        <ListRow
          icon={ride.service === 'airport' ? 'flight' : 'train'}
          title={ride.transport_number}
          subtitle={t('rideStatus.details.transportNumber')}
        />
      )}
      {Boolean(ride.note) && (
        <ListRow icon="notes" title={ride.note} subtitle={t('rideStatus.details.note')} />
      )}
      {ride.ended_at !== null && ride.vehicle && (
        <ListRow
          icon="airport-shuttle"
          title={ride.driver_first_name}
          subtitle={ride.vehicle.plate}
        />
      )}
      {!UNSERVED_STATES.includes(ride.state) && <PriceBreakdown price={ride.price} />}
    </Column>
  );
}
