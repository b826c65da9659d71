import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row, Text } from '../../../components';
import { createStyles } from '../../../styles/theme';

/** Who boards for each of `rides`, and with what. */
export function LoadChips({ rides }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const labels = rides.flatMap((ride) =>
    [
      `${ride.rider_first_name} · ${t('common.passengers', { count: ride.passengers })}`,
      ride.ski_count && t('common.skis', { count: ride.ski_count }),
      ride.bag_count && t('common.bags', { count: ride.bag_count }),
      ride.child_seat_count && t('common.childSeats', { count: ride.child_seat_count }),
      ride.transport_number,
    ].filter(Boolean),
  );
  return (
    <Row gap="sm" canWrap>
      {labels.map((label, index) => (
        <View key={index} style={styles.chip}>
          <Text variant="smallStrong" color="neutral">
            {label}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  chip: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.chip,
    backgroundColor: colors.track,
  },
}));
