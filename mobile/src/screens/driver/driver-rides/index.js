import { useTranslation } from 'react-i18next';
import { PushPrompt } from '../../../components/PushPrompt';
import { DriverPage } from '../components/DriverPage';
import { NoTrips } from '../components/NoTrips';
import { EndedRides } from './components/EndedRides';
import { TripCard } from './components/TripCard';

export function DriverRidesScreen() {
  const { t } = useTranslation();
  return (
    <DriverPage title={t('driver.rides.title')}>
      {({ query, trips }) => (
        <>
          {trips.length === 0 && <NoTrips query={query} />}
          {trips.map((trip) => (
            <TripCard key={trip.id} trip={trip} />
          ))}
          <PushPrompt benefit="trips" />
          <EndedRides rides={query.data.ended_rides} />
        </>
      )}
    </DriverPage>
  );
}
