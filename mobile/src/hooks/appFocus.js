import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (listener) => focusManager.subscribe(listener);

export function useIsInForeground() {
  return useSyncExternalStore(subscribe, () => focusManager.isFocused());
}
