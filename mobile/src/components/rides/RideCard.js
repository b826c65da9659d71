import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/clock';
import { formatDateTime, formatPrice } from '../../i18n/format';
import { UNSERVED_STATES } from '../../utils/rideStates';
import { Card, Column, Row } from '../Layout';
import { RideStateBadge } from '../RideStateBadge';
import { RouteStrip } from '../RouteStrip';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { describeLoad } from './describeLoad';

const SHARED_STATUSES = ['searching', 'grouped'];

/** Opens Ride status when pressed. `children` are actions under the summary. */
export function RideCard({ ride, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const isUnserved = UNSERVED_STATES.includes(ride.state);
  const serviceName = SHARED_STATUSES.includes(ride.sharing_status)
    ? t('rides.card.shared')
    : t(`common.services.${ride.service}`);
  const load = describeLoad({ passengers: ride.passengers, skiCount: ride.ski_count });

  return (
    <Card>
      <Touchable onPress={() => navigation.navigate('RideStatus', { rideId: ride.id })}>
        <Column gap="sm">
          <Row gap="sm" justify="space-between" canWrap>
            <Text variant="bodyStrong">{formatDateTime(ride.planned_pickup_at, now)}</Text>
            <RideStateBadge state={ride.state} />
          </Row>
          <RouteStrip from={ride.pickup.label} to={ride.dropoff.label} />
          <Row>
            <Column isFlexible>
              <Text variant="small" color="textSecondary">{`${serviceName} · ${load}`}</Text>
            </Column>
            {isUnserved ? (
              <Text variant="smallStrong" color="textSecondary">
                {ride.fee_cents > 0
                  ? t('rides.card.fee', { fee: formatPrice(ride.fee_cents) })
                  : t('rides.card.noCharge')}
              </Text>
            ) : (
              <Text variant="h4">{formatPrice(ride.price_cents)}</Text>
            )}
          </Row>
          {!isUnserved && ride.price_if_shared_cents !== null && (
            <Text variant="caption" color="success">
              {t('booking.price.bothPrices', {
                sharedPrice: formatPrice(ride.price_if_shared_cents),
                privatePrice: formatPrice(ride.price_cents),
              })}
            </Text>
          )}
        </Column>
      </Touchable>
      {children}
    </Card>
  );
}
