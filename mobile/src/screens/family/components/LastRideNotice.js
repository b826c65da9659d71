import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { useNow } from '../../../hooks/clock';
import { useRideTracking } from '../../../hooks/rideStatus';
import { formatDateTime, formatTime } from '../../../i18n/format';

const STATE_APPEARANCES = {
  requested: { tone: 'warning', icon: 'error' },
  confirmed: { tone: 'info', icon: 'event' },
  assigned: { tone: 'info', icon: 'event' },
  en_route: { tone: 'info', icon: 'airport-shuttle' },
  picked_up: { tone: 'info', icon: 'near-me' },
  completed: { tone: 'success', icon: 'check-circle' },
  cancelled: { tone: 'neutral', icon: 'cancel' },
  no_show: { tone: 'danger', icon: 'person-off' },
};

export function LastRideNotice({ ride }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { etaS } = useRideTracking(ride);
  const arrivalTime = Number.isFinite(etaS) ? now.getTime() + etaS * 1000 : ride.planned_dropoff_at;
  const when =
    ride.state === 'picked_up'
      ? t('family.arrivesAt', { time: formatTime(arrivalTime) })
      : formatDateTime(ride.ended_at ?? ride.planned_pickup_at, now);
  const driver = ride.ended_at ? null : ride.driver_first_name;
  return (
    <Notice
      {...STATE_APPEARANCES[ride.state]}
      title={t(`family.lastRide.${ride.state}`, {
        pickup: ride.pickup_label,
        dropoff: ride.dropoff_label,
      })}
      message={driver ? t('family.withDriver', { when, driver }) : when}
      onPress={() => navigation.navigate('RideStatus', { rideId: ride.id })}
    />
  );
}
