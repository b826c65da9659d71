import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAdapters } from '../../../hooks/adapters';
import { useIsOnline } from '../../../hooks/connectivity';
import { DRIVER_TRIPS_KEY, useDriverTrips, useQueuedActions } from '../../../hooks/driver';

const RETRY_INTERVAL_MS = 10_000;

/** Sends queued actions when coverage returns, reloads the trips, then forgets those actions. */
export function useActionReplay() {
  const { driverSync } = useAdapters();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const actions = useQueuedActions() ?? [];
  const reflectedActionIds = useDriverTrips().query.data?.reflectedActionIds;
  const hasPendingAction = actions.some(({ status }) => status === 'pending');
  const hasAction = actions.length > 0;

  useEffect(() => {
    if (isOnline) driverSync.flush();
  }, [driverSync, isOnline]);

  useEffect(() => {
    if (!hasPendingAction) return undefined;
    const timer = setInterval(driverSync.flush, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [driverSync, hasPendingAction]);

  useEffect(() => {
    if (hasAction && !hasPendingAction) {
      queryClient.invalidateQueries({ queryKey: DRIVER_TRIPS_KEY });
    }
  }, [hasAction, hasPendingAction, queryClient]);

  useEffect(() => {
    if (reflectedActionIds?.length) driverSync.actionQueue.removeActions(reflectedActionIds);
  }, [driverSync, reflectedActionIds]);
}
