import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Column, Row, Text } from '../../../../components';
import { createStyles } from '../../../../styles/theme';

export function DriverRow({ name, vehicle }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const seats = t('rideStatus.seats', { count: vehicle.seats });
  return (
    <Row>
      <Avatar name={name} />
      <Column isFlexible>
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="caption" color="textSecondary">
          {[vehicle.description, seats].filter(Boolean).join(' · ')}
        </Text>
      </Column>
      <View style={styles.plate}>
        <View style={styles.band} />
        <Text
          variant="bodyStrong"
          accessibilityLabel={t('rideStatus.plate', { plate: vehicle.plate })}
          maxFontSizeMultiplier={1.4}
          style={styles.number}
        >
          {vehicle.plate}
        </Text>
      </View>
    </Row>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  plate: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.plate.text,
    borderRadius: 6,
    backgroundColor: colors.plate.background,
  },
  band: { width: 10, backgroundColor: colors.plate.band },
  number: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    color: colors.plate.text,
    fontWeight: '700',
    letterSpacing: 0.5,
  },
}));
