import { useTranslation } from 'react-i18next';
import { Card, ListRow, RideStateBadge, Text } from '../../../../components';
import { useNow } from '../../../../hooks/clock';
import { formatDateTime } from '../../../../i18n/format';

export function EndedRides({ rides }) {
  const { t } = useTranslation();
  const now = useNow();
  if (rides.length === 0) return null;
  return (
    <Card>
      <Text variant="bodyStrong" role="heading">
        {t('driver.rides.ended')}
      </Text>
      {rides.map((ride) => (
        <ListRow
          key={ride.id}
          title={`${ride.rider_first_name} · ${formatDateTime(ride.planned_pickup_at, now)}`}
          subtitle={`${ride.pickup_commune} → ${ride.dropoff_commune}`}
        >
          <RideStateBadge state={ride.state} />
        </ListRow>
      ))}
    </Card>
  );
}
