import { useEffect, useEffectEvent } from 'react';
import { subscribeToLiveEvents } from '../services/liveConnection';

export function useLiveEvent(type, onEvent) {
  const handleEvent = useEffectEvent((event) => {
    if (event.type === type) onEvent(event);
  });
  useEffect(() => subscribeToLiveEvents((event) => handleEvent(event)), []);
}
