import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Column, ErrorNotice, IconButton } from '../../../components';
import { PendingBookingCard } from '../../../components/booking/PendingBookingCard';
import { RouteFields } from '../../../components/booking/RouteFields';
import { AreaMap } from '../../../components/map/AreaMap';
import { LocateButton } from '../../../components/map/LocateButton';
import { useIsOnline } from '../../../hooks/connectivity';
import { useLayoutHeight } from '../../../hooks/layout';
import { HomeHero } from './components/HomeHero';
import { NextRideCard } from './components/NextRideCard';
import { RecentRoutes } from './components/RecentRoutes';
import { RideVehicle } from './components/RideVehicle';
import { useHomeFlow } from './hooks/useHomeFlow';
import { useStyles } from './styles';

export function HomeScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const flow = useHomeFlow();
  const [topHeight, handleTopLayout] = useLayoutHeight();
  const [bottomHeight, handleBottomLayout] = useLayoutHeight();
  const { pickup, dropoff } = flow.draft;

  return (
    <View style={styles.screen}>
      <AreaMap
        hasMeetingPoints
        {...flow.mapContent}
        padding={{ top: topHeight, bottom: bottomHeight }}
        onPress={flow.pickPoint}
        onMeetingPointPress={flow.pickPoint}
      >
        {flow.trackedRide && <RideVehicle ride={flow.trackedRide} />}
      </AreaMap>
      <View style={styles.overlay} onLayout={handleTopLayout}>
        <HomeHero />
        <Card isFloating gap="xs" style={styles.routeCard}>
          <RouteFields
            onEdit={flow.editEnd}
            dropoffAction={
              dropoff && (
                <IconButton
                  icon="close"
                  color="textSecondary"
                  label={t('booking.home.clear')}
                  onPress={flow.clearDropoff}
                />
              )
            }
          />
          {pickup && dropoff && (
            <Button
              label={t('common.continue')}
              isDisabled={!isOnline}
              style={styles.continueButton}
              onPress={flow.openOptions}
            />
          )}
        </Card>
        {!dropoff && isOnline && <RecentRoutes />}
      </View>
      <View style={styles.mapControls}>
        <LocateButton onLocate={flow.centerMap} />
      </View>
      <Column gap="sm" style={styles.bottomCards} onLayout={handleBottomLayout}>
        <ErrorNotice error={flow.areaError} onRetry={flow.reloadArea} />
        <PendingBookingCard />
        {flow.nextRide && <NextRideCard ride={flow.nextRide} />}
      </Column>
    </View>
  );
}
