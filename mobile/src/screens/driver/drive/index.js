import { useTranslation } from 'react-i18next';
import { useDriverTrips } from '../../../hooks/driver';
import { useMarkReadWhenVisible, useNotifications } from '../../../hooks/inbox';
import { useProfile } from '../../../hooks/profile';
import { DriverPage } from '../components/DriverPage';
import { NoTrips } from '../components/NoTrips';
import { CurrentTrip } from './components/CurrentTrip';

/** The screen shows the assigned trips, so their notifications need no visit to the inbox. */
function useMarkAssignmentsRead() {
  const notifications = useNotifications().data ?? [];
  const unreadAssignments = notifications.filter(
    ({ kind, read_at: readAt }) => kind === 'trip_assigned' && !readAt,
  );
  useMarkReadWhenVisible(unreadAssignments.length, 'trip_assigned');
}

export function DriveScreen() {
  const { t } = useTranslation();
  const profile = useProfile();
  const [trip, ...laterTrips] = useDriverTrips().trips ?? [];
  useMarkAssignmentsRead();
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
