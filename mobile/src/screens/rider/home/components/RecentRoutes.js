import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Chip } from '../../../../components';
import { useStartBooking } from '../../../../hooks/bookingNavigation';
import { useRideList } from '../../../../hooks/rides';
import { createStyles } from '../../../../styles/theme';

const MAX_ROUTE_COUNT = 3;

const formatRoute = ({ pickup, dropoff }) => `${pickup.label} → ${dropoff.label}`;

/** Returns the first ride of each distinct route in `rides`. */
function listDistinctRoutes(rides) {
  const routes = rides.map(formatRoute);
  return rides.filter((ride, index) => routes.indexOf(routes[index]) === index);
}

/** The routes of the latest past rides, each one press away from Ride options. */
export function RecentRoutes() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bookAgain } = useStartBooking();
  const { data: pastRides = [] } = useRideList({ period: 'past' });
  if (pastRides.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {listDistinctRoutes(pastRides)
        .slice(0, MAX_ROUTE_COUNT)
        .map((ride) => (
          <Chip
            key={ride.id}
            icon="history"
            label={formatRoute(ride)}
            aria-label={t('booking.home.bookAgain', {
              from: ride.pickup.label,
              to: ride.dropoff.label,
            })}
            style={styles.chip}
            onPress={() => bookAgain(ride)}
          />
        ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, shadows, spacing }) => ({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  chip: { ...shadows.card, backgroundColor: colors.card },
}));
