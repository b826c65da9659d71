import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useClock } from './useServerTime';

/** Whether the browser has no network, or the last poll of the server failed. */
export function useIsOffline() {
  const isOnline = useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
  const { isError } = useClock();
  return !isOnline || isError;
}
