import { useId, useLayoutEffect } from 'react';
import { getThemeColor } from '../../utils/theme';
import { useMap } from './MapContext';
import { ROUND_LINE_LAYOUT } from './baseStyle';

/** `coordinates` is a list of `[lng, lat]`. */
export default function MapLine({ coordinates }) {
  const map = useMap();
  const id = useId();

  // A layout effect is cleaned up before the effect of `MapCanvas` that removes the map.
  useLayoutEffect(() => {
    map.addLayer({
      id,
      type: 'line',
      source: { type: 'geojson', data: { type: 'LineString', coordinates } },
      layout: ROUND_LINE_LAYOUT,
      paint: { 'line-color': getThemeColor('primary'), 'line-width': 4 },
    });
    return () => {
      map.removeLayer(id).removeSource(id);
    };
  }, [map, id, coordinates]);

  return null;
}
