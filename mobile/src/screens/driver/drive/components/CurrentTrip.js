import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice, Row } from '../../../../components';
import { RouteScreen } from '../../../../components/map/RouteScreen';
import { createRouteFocus } from '../../../../components/map/routeFocus';
import { useAdapters } from '../../../../hooks/adapters';
import { useStoreState } from '../../../../hooks/driver';
import { DriverNotices } from '../../components/DriverNotices';
import { OfferActions } from '../../components/OfferActions';
import { PendingBadge } from '../../components/PendingBadge';
import { StopList } from '../../components/StopList';
import { useGuardedAction } from '../hooks/useGuardedAction';
import { NextStop } from './NextStop';
import { PermissionNotice } from './PermissionNotice';
import { RiderList } from './RiderList';
import { SharingBadge } from './SharingBadge';
import { StartAction } from './StartAction';
import { StopActions } from './StopActions';

// The sheet shows these without being expanded.
const PREVIEWED_STOP_COUNT = 2;

export function CurrentTrip({ trip, offerCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const positionState = useStoreState(useAdapters().driverSync.positionQueue.store);
  const actionProps = useGuardedAction();
  const [nextStop, ...laterStops] = trip.stops;
  const isStarted = trip.phase === 'started';
  // A ride that joins a started trip has to be started too.
  const unstartedRides = trip.rides.filter(({ state }) => state === 'assigned');
  const needsStart = trip.phase !== 'offered' && unstartedRides.length > 0;
  const vehicle = isStarted ? positionState?.lastPosition : null;
  const routeLine = trip.route_line;

  return (
    <RouteScreen
      mapProps={{
        routeLine,
        vehicle,
        pickup: trip.stops.find(({ kind }) => kind === 'pickup'),
        dropoff: trip.stops.find(({ kind }) => kind === 'dropoff'),
        focus: createRouteFocus({ points: trip.stops, routeLine, vehicle }),
      }}
      toolbar={
        <>
          <Row>
            <PendingBadge />
          </Row>
          {isStarted && positionState && <SharingBadge positionState={positionState} />}
        </>
      }
      summary={
        <>
          <DriverNotices />
          <NextStop stop={nextStop} phase={trip.phase} />
          {trip.phase !== 'offered' && <PermissionNotice isStarted={isStarted} />}
          {isStarted && Boolean(positionState?.refusalMessage) && (
            <Notice tone="warning" message={positionState.refusalMessage} />
          )}
          {trip.phase === 'offered' && <OfferActions trip={trip} {...actionProps} />}
          {needsStart && <StartAction rides={unstartedRides} stop={nextStop} {...actionProps} />}
          {isStarted && !needsStart && <StopActions stops={trip.stops} {...actionProps} />}
          <StopList stops={laterStops.slice(0, PREVIEWED_STOP_COUNT)} />
          {!isStarted && offerCount > 0 && (
            <Notice
              icon="assignment"
              title={t('driver.offers', { count: offerCount })}
              onPress={() => navigation.navigate('DriverRides')}
            />
          )}
        </>
      }
    >
      <StopList stops={laterStops.slice(PREVIEWED_STOP_COUNT)} />
      <RiderList rides={trip.rides} />
    </RouteScreen>
  );
}
