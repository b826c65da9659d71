import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, Row, Text } from '../../../components';
import { formatTime } from '../../../i18n/format';
import { createStyles } from '../../../styles/theme';

export function StopList({ stops }) {
  const { t } = useTranslation();
  const styles = useStyles();

  function joinNames(rides) {
    const names = rides.map((ride) => ride.rider_first_name);
    if (names.length === 1) return names[0];
    return t('driver.namePair', { first: names.slice(0, -1).join(', '), last: names.at(-1) });
  }

  return stops.map((stop) => (
    <Row key={stop.number} accessible>
      <View style={styles.number}>
        <Text variant="captionStrong" color="neutral" allowFontScaling={false}>
          {stop.number}
        </Text>
      </View>
      <Column isFlexible>
        <Text variant="smallStrong">
          {t(`driver.stop.${stop.kind}`, { names: joinNames(stop.rides) })}
        </Text>
        <Text variant="caption" color="textSecondary">
          {stop.label}
        </Text>
      </Column>
      <Text variant="smallStrong">{formatTime(stop.planned_at)}</Text>
    </Row>
  ));
}

const useStyles = createStyles(({ colors, radii }) => ({
  number: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.track,
  },
}));
