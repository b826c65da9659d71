import { useTranslation } from 'react-i18next';
import {
  Badge,
  Card,
  Divider,
  EmptyState,
  ListRow,
  Row,
  RouteStrip,
  Text,
} from '../../../../components';
import { useNow } from '../../../../hooks/clock';
import { formatDateTime } from '../../../../i18n/format';

const STATUS_APPEARANCES = {
  open: { icon: 'groups', tone: 'info' },
  joined: { icon: 'check-circle', tone: 'success' },
  full: { icon: 'event-seat', tone: 'warning' },
  expired: { icon: 'timer-off', tone: 'neutral' },
  cancelled: { icon: 'cancel', tone: 'danger' },
};

export function InvitationCard({ invitation }) {
  const { t } = useTranslation();
  const now = useNow();
  const status = invitation.own_ride_id ? 'joined' : invitation.status;
  const { suggested_pickup: pickup, suggested_dropoff: dropoff } = invitation;
  return (
    <>
      <EmptyState
        {...STATUS_APPEARANCES[status]}
        title={t(`booking.invitation.${status}.title`)}
        message={t(`booking.invitation.${status}.message`)}
      />
      <Card gap="sm">
        <Row gap="sm" justify="space-between" canWrap>
          <Text variant="h4">{formatDateTime(invitation.scheduled_at, now)}</Text>
          {status === 'open' && (
            <Badge
              tone="success"
              icon="event-seat"
              label={t('booking.invitation.freeSeats', { count: invitation.free_seat_count })}
            />
          )}
        </Row>
        <RouteStrip from={invitation.pickup_commune} to={invitation.dropoff_commune} />
        {status === 'open' && pickup && dropoff && (
          <>
            <ListRow
              icon="trip-origin"
              title={pickup.label}
              subtitle={t('booking.invitation.suggestedPickup')}
            />
            <Divider />
            <ListRow
              icon="place"
              title={dropoff.label}
              subtitle={t('booking.invitation.suggestedDropoff')}
            />
          </>
        )}
      </Card>
    </>
  );
}
