import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (listener) => onlineManager.subscribe(listener);

/** False while the phone has no network or the server is unreachable. */
export function useIsOnline() {
  return useSyncExternalStore(subscribe, () => onlineManager.isOnline());
}
