import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../../hooks/adapters';
import { useIsInForeground } from '../../../hooks/appFocus';
import { useBackgroundPermission, useDriverTrips } from '../../../hooks/driver';

/**
 * Starts location updates for the trip in progress, again on each return to the foreground, and
 * stops them after it. Unmounting leaves them running: Android unmounts a backgrounded app.
 */
export function useTripTracking() {
  const { t } = useTranslation();
  const { crashReporter, driverSync } = useAdapters();
  const { trips } = useDriverTrips();
  const { permission } = useBackgroundPermission();
  const isInForeground = useIsInForeground();
  const startedTrip = trips?.find(({ phase }) => phase === 'started');
  const tripId = startedTrip?.id;
  const vehicleId = startedTrip?.vehicle_id;
  const isIdle = trips !== undefined && !startedTrip;

  useEffect(() => {
    if (isIdle) driverSync.stopTracking().catch(crashReporter.captureError);
  }, [crashReporter, driverSync, isIdle]);

  useEffect(() => {
    if (!tripId || !isInForeground || permission !== 'granted') return;
    const notification = {
      title: t('driver.sharing.notificationTitle'),
      body: t('driver.sharing.notificationBody'),
    };
    // After a failure no position arrives, which the Drive screen shows.
    driverSync
      .startTracking({ id: tripId, vehicleId }, notification)
      .catch(crashReporter.captureError);
  }, [crashReporter, driverSync, isInForeground, permission, t, tripId, vehicleId]);
}
