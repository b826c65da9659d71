import { View } from 'react-native';
import { useAdapters } from '../../hooks/adapters';
import { createStyles } from '../../styles/theme';
import { MapLabel } from './MapLabel';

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

/** Each label points towards the other end, so that the edge of the map does not clip it. */
export function RouteEndLabels({ pickup, dropoff }) {
  const [westEnd, eastEnd] = pickup.lng < dropoff.lng ? [pickup, dropoff] : [dropoff, pickup];
  return (
    <>
      <MapLabel point={westEnd} side="right" text={westEnd.label} />
      <MapLabel point={eastEnd} side="left" text={eastEnd.label} />
    </>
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
