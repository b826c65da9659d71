import { nanoid } from '@reduxjs/toolkit';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { listOpenTrips } from '../services/driver/tripProgress';
import { fetchDriverTrips } from '../services/driverApi';
import { PERSISTED } from '../services/queryClient';
import { useAdapters } from './adapters';

export const DRIVER_TRIPS_KEY = ['rides', 'driver'];
const PERMISSION_KEY = ['device', 'backgroundLocation'];

/** Returns the state of a persisted store, or null while it loads. */
export function useStoreState(store) {
  useEffect(() => {
    store.load();
  }, [store]);
  return useSyncExternalStore(store.subscribe, store.getState);
}

export function useQueuedActions() {
  return useStoreState(useAdapters().driverSync.actionQueue.store)?.actions;
}

/** Returns the query, and `trips` with the driver's own actions applied once both have loaded. */
export function useDriverTrips() {
  const { actionQueue } = useAdapters().driverSync;
  const actions = useQueuedActions();
  const query = useQuery({
    ...PERSISTED,
    queryKey: DRIVER_TRIPS_KEY,
    async queryFn() {
      // A response reflects the actions that were applied before its request left.
      const reflectedActionIds = (await actionQueue.store.load()).actions
        .filter(({ status }) => ['applied', 'obsolete'].includes(status))
        .map(({ id }) => id);
      return { ...(await fetchDriverTrips()), reflectedActionIds };
    },
  });
  const { data } = query;

  const trips = useMemo(() => {
    if (!data || !actions) return undefined;
    const unreflectedActions = actions.filter(
      ({ id, status }) =>
        ['pending', 'applied'].includes(status) && !data.reflectedActionIds.includes(id),
    );
    return listOpenTrips(data.trips, unreflectedActions);
  }, [actions, data]);

  return { query, trips };
}

/** Returns `submitAction(kind, rides)`, which takes effect at once, with or without coverage. */
export function useSubmitDriverAction() {
  const { clock, driverSync, haptics } = useAdapters();
  return function submitAction(kind, rides) {
    const occurredAt = clock.now().toISOString();
    haptics.notifySuccess();
    return driverSync.submitActions(
      rides.map((ride) => ({
        id: nanoid(),
        rideId: ride.id,
        riderName: ride.rider_first_name,
        kind,
        occurredAt,
      })),
    );
  };
}

/** `permission` is undefined at first, and is read again on each return from the settings. */
export function useBackgroundPermission() {
  const { backgroundLocation } = useAdapters();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: backgroundLocation.getPermission,
    networkMode: 'always',
    staleTime: 0,
  });
  async function requestPermission() {
    queryClient.setQueryData(PERMISSION_KEY, await backgroundLocation.requestPermission());
  }
  return { permission, requestPermission };
}
