import { View } from 'react-native';
import { useAdapters } from '../../hooks/adapters';
import { createStyles } from '../../styles/theme';

export function PickupMarker({ point }) {
  const { Marker } = useAdapters().map;
  const styles = useStyles();
  return (
    <Marker point={point}>
      <View style={styles.pickup} />
    </Marker>
  );
}

export function DropoffMarker({ point }) {
  const { Marker } = useAdapters().map;
  const styles = useStyles();
  return (
    <Marker point={point}>
      <View style={styles.dropoff} />
    </Marker>
  );
}

/** The selected point, or with `hasHalo` the user's own position. */
export function DotMarker({ point, hasHalo = false }) {
  const { Marker } = useAdapters().map;
  const styles = useStyles();
  return (
    <Marker point={point}>
      <View style={hasHalo && styles.halo} testID={hasHalo ? 'user-marker' : 'selection-marker'}>
        <View style={styles.dot} />
      </View>
    </Marker>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  pickup: {
    width: 20,
    height: 20,
    borderWidth: 4,
    borderColor: colors.map.route,
    borderRadius: radii.round,
    backgroundColor: colors.map.pin,
  },
  dropoff: {
    width: 18,
    height: 18,
    borderWidth: 3,
    borderColor: colors.map.land,
    borderRadius: 4,
    backgroundColor: colors.map.dropoff,
  },
  dot: {
    width: 18,
    height: 18,
    borderWidth: 3,
    borderColor: colors.map.pin,
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
  halo: { padding: spacing.sm, borderRadius: radii.round, backgroundColor: colors.map.halo },
}));
