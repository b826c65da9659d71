import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useAdapters } from '../../hooks/adapters';
import { createStyles } from '../../styles/theme';
import { Icon } from '../Icon';

export const MOVEMENT_DURATION_MS = 2000;

/** Returns a point that moves towards the given one. A marker's coordinate is a React prop. */
function useAnimatedPoint({ lat, lng }) {
  const [point, setPoint] = useState({ lat, lng });
  const animatedLat = useSharedValue(lat);
  const animatedLng = useSharedValue(lng);

  useEffect(() => {
    animatedLat.set(withTiming(lat, { duration: MOVEMENT_DURATION_MS }));
    animatedLng.set(withTiming(lng, { duration: MOVEMENT_DURATION_MS }));
  }, [animatedLat, animatedLng, lat, lng]);

  useAnimatedReaction(
    () => ({ lat: animatedLat.get(), lng: animatedLng.get() }),
    (currentPoint) => scheduleOnRN(setPoint, currentPoint),
    [animatedLat, animatedLng],
  );

  return point;
}

export function VehicleMarker({ point, isStale = false }) {
  const { t } = useTranslation();
  const { Marker } = useAdapters().map;
  const styles = useStyles();
  const animatedPoint = useAnimatedPoint(point);
  return (
    <Marker point={animatedPoint}>
      <View
        accessible
        role="img"
        aria-label={t('booking.map.vehicle')}
        style={[styles.halo, isStale && styles.stale]}
      >
        <View style={styles.disc}>
          <Icon name="airport-shuttle" size={18} color="onPrimary" />
        </View>
      </View>
    </Marker>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  halo: { padding: spacing.sm, borderRadius: radii.round, backgroundColor: colors.map.halo },
  stale: { opacity: 0.55, backgroundColor: 'transparent' },
  disc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.map.pin,
    borderRadius: radii.round,
    backgroundColor: colors.map.vehicle,
  },
}));
