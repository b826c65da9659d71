import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, RideStateBadge, Row, Text, Touchable } from '../../../../components';
import { useNow } from '../../../../hooks/clock';
import { formatDateTime } from '../../../../i18n/format';
import { createStyles, useForegroundColor } from '../../../../styles/theme';
import { isRideInProgress } from '../hooks/useRideInProgress';

const EDGE_TONES = { requested: 'warning', confirmed: 'success' };

export function NextRideCard({ ride }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const now = useNow();
  const borderLeftColor = useForegroundColor(EDGE_TONES[ride.state] ?? 'info');
  return (
    <Touchable onPress={() => navigation.navigate('RideStatus', { rideId: ride.id })}>
      <Card isFloating gap="xs" style={[styles.card, { borderLeftColor }]}>
        <Row gap="xs" justify="space-between" canWrap>
          <Text variant="caption" color="textSecondary">
            {isRideInProgress(ride)
              ? t('booking.home.currentRide')
              : t('booking.home.nextRide', { time: formatDateTime(ride.planned_pickup_at, now) })}
          </Text>
          <RideStateBadge state={ride.state} />
        </Row>
        <Text variant="bodyStrong" numberOfLines={2}>
          {`${ride.pickup.label} → ${ride.dropoff.label}`}
        </Text>
      </Card>
    </Touchable>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { padding: spacing.md, borderLeftWidth: 4 },
}));
