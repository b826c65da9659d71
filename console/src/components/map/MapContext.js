import { createContext, use } from 'react';

export const MapContext = createContext(null);

/** Returns the loaded maplibre map of the enclosing `BaseMap`. */
export function useMap() {
  return use(MapContext);
}
