import { openLiveConnection, subscribeToLiveEvents } from './liveConnection';
import { setToken } from './tokenStore';

const BATCH_INTERVAL_MS = 500;
const POLL_INTERVAL_MS = 10_000;
// Events may have been missed (`resync`), or an operator changed something, in any domain.
const RELOAD_ALL_EVENT_TYPES = ['resync', 'audit_changed'];

/** A query belongs to the first element of its key, and to each of its `meta.domains`. */
function isAffected(query, eventTypes) {
  const domains = [query.queryKey[0], ...(query.meta?.domains ?? [])];
  return [...RELOAD_ALL_EVENT_TYPES, ...domains.map((domain) => `${domain}_changed`)].some((type) =>
    eventTypes.has(type),
  );
}

/** Reloads queries on live events, or by polling while the socket is closed. Returns a cleanup. */
export function startLiveInvalidation(queryClient, token) {
  const eventTypes = new Set();
  const connection = openLiveConnection(token);
  const unsubscribe = subscribeToLiveEvents(({ type }) => {
    if (type === 'session_revoked') setToken(null);
    else eventTypes.add(type);
  });

  const batchTimer = setInterval(() => {
    // A response in flight may predate the event, so the batch waits for it instead of cancelling it.
    const predicate = (query) => isAffected(query, eventTypes);
    if (eventTypes.size === 0 || queryClient.isFetching({ predicate })) return;
    const affectedQueries = queryClient.getQueryCache().findAll({ predicate });
    eventTypes.clear();
    queryClient.invalidateQueries({ predicate: (query) => affectedQueries.includes(query) });
  }, BATCH_INTERVAL_MS);

  const pollTimer = setInterval(() => {
    if (!connection.isOpen()) eventTypes.add('resync');
  }, POLL_INTERVAL_MS);

  return () => {
    clearInterval(batchTimer);
    clearInterval(pollTimer);
    unsubscribe();
    connection.close();
  };
}
