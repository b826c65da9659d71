import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Column, RideStateBadge, Row, Text } from '../../../../components';
import { useNow } from '../../../../hooks/clock';
import { useProfile } from '../../../../hooks/profile';
import { createStyles } from '../../../../styles/theme';
import { describeRide } from '../describeRide';

const PROGRESS_STATES = ['confirmed', 'assigned', 'en_route', 'picked_up', 'completed'];

export function Headline({ ride, tracking }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, subtitle } = describeRide(ride, tracking, useNow());
  const isWatching = useProfile().id !== ride.rider_id;
  const isDriverWaiting = ride.state === 'en_route' && ride.arrived_at !== null;
  const progressIndex = PROGRESS_STATES.indexOf(ride.state);
  return (
    <Column gap="md">
      <View>
        {isWatching && (
          <Text variant="captionStrong" color="accent" style={styles.overline}>
            {t('rideStatus.childRide', { name: ride.rider_first_name })}
          </Text>
        )}
        <Row gap="xs" justify="space-between" style={styles.titleRow}>
          <Text variant="h2" role="heading" aria-live="polite" style={styles.title}>
            {title}
          </Text>
          {isDriverWaiting ? (
            <Badge tone="success" icon="place" label={t('rideStatus.waiting')} />
          ) : (
            <RideStateBadge state={ride.state} />
          )}
        </Row>
        <Text variant="small" color="textSecondary">
          {subtitle}
        </Text>
      </View>
      {progressIndex >= 0 && (
        <Row gap="xs" aria-hidden>
          {PROGRESS_STATES.map((state, index) => (
            <View key={state} style={[styles.segment, index <= progressIndex && styles.reached]} />
          ))}
        </Row>
      )}
    </Column>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  overline: { textTransform: 'uppercase' },
  // On a narrow screen the badge moves above the title.
  titleRow: { flexWrap: 'wrap-reverse' },
  title: { flexShrink: 1 },
  segment: { flex: 1, height: 5, borderRadius: radii.round, backgroundColor: colors.track },
  reached: { backgroundColor: colors.primary },
}));
