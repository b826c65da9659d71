import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, Row, Text } from '../../../../components';
import { useNow } from '../../../../hooks/clock';
import { formatDateTime } from '../../../../i18n/format';
import { createStyles } from '../../../../styles/theme';

const DOT_SIZE = 10;

export function Timeline({ entries }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useNow();
  const riderEntries = entries.filter(({ kind }) => kind !== 'driver_conflict');
  return (
    <Column gap="sm">
      <Text variant="bodyStrong" role="heading">
        {t('rideStatus.timeline.title')}
      </Text>
      <View>
        {riderEntries.map(({ kind, occurred_at: occurredAt }, index) => {
          const isLast = index === riderEntries.length - 1;
          return (
            <Row key={index} accessible align="flex-start" style={styles.entry}>
              {!isLast && <View style={styles.line} />}
              <View style={[styles.dot, isLast && styles.currentDot]} />
              <Column isFlexible>
                <Text variant={isLast ? 'smallStrong' : 'small'}>
                  {t(`rideStatus.timeline.${kind}`)}
                </Text>
              </Column>
              <Text variant="small" color="textSecondary">
                {formatDateTime(occurredAt, now)}
              </Text>
            </Row>
          );
        })}
      </View>
    </Column>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  entry: { paddingBottom: spacing.md, paddingLeft: 6 },
  line: {
    position: 'absolute',
    top: DOT_SIZE,
    bottom: -DOT_SIZE,
    left: DOT_SIZE,
    width: 2,
    backgroundColor: colors.track,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginTop: DOT_SIZE / 2,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  currentDot: { backgroundColor: colors.primary },
}));
