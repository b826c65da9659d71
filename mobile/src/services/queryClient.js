import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { isOutcomeUnknown } from './apiError';

const CACHE_LIFETIME_MS = 14 * 24 * 60 * 60 * 1000;
// Change it when a persisted response changes shape, which discards older caches.
const CACHE_VERSION = '1';

/** Query option that keeps the data on the phone, for offline use after a restart. */
export const PERSISTED = { meta: { isPersisted: true }, gcTime: CACHE_LIFETIME_MS };

/** The first key element of the queries that hold the user's own input, not a response. */
export const LOCAL_DOMAIN = 'local';

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 15_000,
        // A timeout has already cost the user 15 s, so it shows Retry at once.
        retry: (failureCount, error) =>
          failureCount < 1 && isOutcomeUnknown(error) && error.code !== 'timeout',
      },
      // A mutation made offline fails, instead of running unexpectedly on reconnection.
      mutations: { networkMode: 'always', gcTime: 0 },
      hydrate: { queries: PERSISTED },
    },
  });
}

export function createPersistOptions() {
  return {
    persister: createAsyncStoragePersister({ storage: AsyncStorage, throttleTime: 250 }),
    maxAge: CACHE_LIFETIME_MS,
    buster: CACHE_VERSION,
    dehydrateOptions: {
      // Unlike the default, this keeps data whose last refresh failed.
      shouldDehydrateQuery: (query) => query.meta?.isPersisted && query.state.data !== undefined,
    },
  };
}
