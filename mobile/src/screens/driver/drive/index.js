import { useTranslation } from 'react-i18next';
import { useDriverTrips } from '../../../hooks/driver';
import { useProfile } from '../../../hooks/profile';
import { DriverPage } from '../components/DriverPage';
import { NoTrips } from '../components/NoTrips';
import { CurrentTrip } from './components/CurrentTrip';

export function DriveScreen() {
  const { t } = useTranslation();
  const profile = useProfile();
  const [trip, ...laterTrips] = useDriverTrips().trips ?? [];
  if (trip) {
    const offerCount = laterTrips.filter(({ phase }) => phase === 'offered').length;
    return <CurrentTrip trip={trip} offerCount={offerCount} />;
  }
  return (
    <DriverPage title={t('driver.drive.title', { name: profile.first_name })}>
      {({ query }) => <NoTrips query={query} />}
    </DriverPage>
  );
}
