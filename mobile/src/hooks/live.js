import { useQueryClient } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { openLiveConnection } from '../services/liveConnection';
import { useAdapters } from './adapters';
import { useIsOnline } from './connectivity';
import { useSession, useSessionActions } from './session';

// The first elements of the query keys whose data the server changes by itself.
const LIVE_DOMAINS = ['rides', 'profile', 'wallet', 'membership', 'family', 'inbox', 'support'];

const LiveContext = createContext(null);

/** Reloads the queries of `<domain>` on each `<domain>_changed` event from the server. */
export function LiveProvider({ children }) {
  const { server } = useAdapters();
  const { token } = useSession();
  const { expireSession } = useSessionActions();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const [isConnected, setIsConnected] = useState(false);
  const [listeners] = useState(() => new Set());

  useEffect(() => {
    if (!token || !isOnline) return undefined;
    const reloadDomain = (domain) => queryClient.invalidateQueries({ queryKey: [domain] });
    return openLiveConnection({
      server,
      token,
      onEvent(event) {
        setIsConnected(true);
        if (event.type === 'resync') LIVE_DOMAINS.forEach(reloadDomain);
        if (event.type === 'session_revoked') expireSession();
        if (event.type.endsWith('_changed')) reloadDomain(event.type.replace('_changed', ''));
        listeners.forEach((listener) => listener(event));
      },
      // Each failed reconnection reloads, so a network that blocks WebSockets gets polling.
      onDisconnect() {
        setIsConnected(false);
        LIVE_DOMAINS.forEach((domain) =>
          queryClient.invalidateQueries({ queryKey: [domain] }, { cancelRefetch: false }),
        );
      },
    });
  }, [expireSession, isOnline, listeners, queryClient, server, token]);

  const value = useMemo(() => ({ isConnected, listeners }), [isConnected, listeners]);
  return <LiveContext value={value}>{children}</LiveContext>;
}

export function useIsLiveConnected() {
  return useContext(LiveContext).isConnected;
}

/** Calls `onEvent(event)` for each live event of `type`. */
export function useLiveEvent(type, onEvent) {
  const { listeners } = useContext(LiveContext);
  const handleEvent = useEffectEvent((event) => event.type === type && onEvent(event));
  useEffect(() => {
    const listener = (event) => handleEvent(event);
    listeners.add(listener);
    return () => listeners.delete(listener);
  }, [listeners]);
}
