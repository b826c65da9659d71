import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAdapters } from '../../hooks/adapters';
import { useArea } from '../../hooks/area';
import { createStyles, useTheme } from '../../styles/theme';
import { MapCredits } from './MapCredits';
import { MeetingPointPins } from './MeetingPointPins';
import { DotMarker, DropoffMarker, PickupMarker, RouteEndLabels } from './PointMarkers';
import { VehicleMarker } from './VehicleMarker';
import { createCamera, getOverviewBounds } from './camera';
import { createAreaSources, createCircleSource, createRouteSource } from './mapStyle';

/** Returns the same object for as long as `value` serialises to the same JSON. */
function useStableValue(value) {
  const json = JSON.stringify(value ?? null);
  return useMemo(() => JSON.parse(json), [json]);
}

/**
 * The served area, filling its parent. The camera moves whenever the value of `focus` or `padding`
 * changes. `focus` is `{points}`, `{center, zoom}`, or absent for an overview. `padding` is the
 * `{top, bottom}` that other views cover. `circle` is `{center, radiusM}`, and `routeLine` a list
 * of `[lng, lat]`. The other locations are `{lat, lng}`. `children` are further markers.
 *
 * Drawing is left to the `map` adapter: `MapView` takes style-specification `sources` and a
 * `camera`, and `Marker` attaches a view to a point.
 */
export function AreaMap({
  focus,
  padding = {},
  routeLine,
  circle,
  pickup,
  dropoff,
  userPoint,
  vehicle,
  isVehicleStale,
  hasMeetingPoints = false,
  onPress,
  onMeetingPointPress,
  children,
}) {
  const { t } = useTranslation();
  const { MapView } = useAdapters().map;
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const { data: area, isLoading } = useArea();
  const [viewport, setViewport] = useState(null);
  const [clusterZoom, setClusterZoom] = useState(null);

  const overviewBounds = useMemo(() => getOverviewBounds(area), [area]);
  const cameraInput = useStableValue({ focus, padding, overviewBounds });
  // A pressed cluster overrides `focus` until `cameraInput` changes.
  const clusterFocus = clusterZoom?.cameraInput === cameraInput ? clusterZoom.focus : null;
  const camera = useMemo(
    () => createCamera({ ...cameraInput, focus: clusterFocus ?? cameraInput.focus }),
    [cameraInput, clusterFocus],
  );

  const stableCircle = useStableValue(circle);
  const areaSources = useMemo(() => createAreaSources(area, colors), [area, colors]);
  const circleSource = useMemo(
    () => createCircleSource(stableCircle, colors),
    [stableCircle, colors],
  );
  const routeSource = useMemo(() => createRouteSource(routeLine, colors), [routeLine, colors]);
  const bottomOffset = padding.bottom ?? 0;

  return (
    <View style={styles.map}>
      <MapView
        sources={[...areaSources, circleSource, routeSource]}
        camera={camera}
        isDark={isDark}
        backgroundColor={colors.map.land}
        ornamentOffset={bottomOffset}
        onPress={onPress}
        onViewportChange={setViewport}
      >
        {hasMeetingPoints && area && viewport && (
          <MeetingPointPins
            meetingPoints={area.meeting_points}
            viewport={viewport}
            bottomOffset={bottomOffset}
            onMeetingPointPress={onMeetingPointPress}
            onClusterPress={(center, zoom) =>
              setClusterZoom({ cameraInput, focus: { center, zoom } })
            }
          />
        )}
        {userPoint && <DotMarker point={userPoint} hasHalo />}
        {circle && <DotMarker point={circle.center} />}
        {pickup && dropoff && !hasMeetingPoints && (
          <RouteEndLabels pickup={pickup} dropoff={dropoff} />
        )}
        {pickup && <PickupMarker point={pickup} />}
        {dropoff && <DropoffMarker point={dropoff} />}
        {vehicle && <VehicleMarker point={vehicle} isStale={isVehicleStale} />}
        {children}
      </MapView>
      {isLoading && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.accent}
          size="large"
          style={[styles.spinner, padding]}
        />
      )}
      {area && <MapCredits credits={area.credits} bottomOffset={bottomOffset} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  map: { ...StyleSheet.absoluteFill, overflow: 'hidden', backgroundColor: colors.map.land },
  spinner: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
}));
