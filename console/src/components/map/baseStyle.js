import { getThemeColor } from '../../utils/theme';

export const ROUND_LINE_LAYOUT = { 'line-cap': 'round', 'line-join': 'round' };

function createRoadLayer(id, source, color, widthAtZoom9, widthAtZoom17) {
  return {
    id,
    source,
    type: 'line',
    layout: ROUND_LINE_LAYOUT,
    paint: {
      'line-color': getThemeColor(color),
      'line-width': [
        'interpolate',
        ['exponential', 1.3],
        ['zoom'],
        9,
        widthAtZoom9,
        17,
        widthAtZoom17,
      ],
    },
  };
}

/** Returns the geometry of each source of the base style, by source id. */
export function getBaseGeometries(area) {
  return { outline: area.outline, majorRoads: area.roads.major, minorRoads: area.roads.minor };
}

/** A style without tiles or glyphs, so that the map needs no other server. */
export function createBaseStyle(area) {
  const sources = Object.entries(getBaseGeometries(area)).map(([id, data]) => [
    id,
    { type: 'geojson', data },
  ]);
  return {
    version: 8,
    sources: Object.fromEntries(sources),
    layers: [
      {
        id: 'outside',
        type: 'background',
        paint: { 'background-color': getThemeColor('map-outside') },
      },
      {
        id: 'inside',
        type: 'fill',
        source: 'outline',
        paint: { 'fill-color': getThemeColor('map-inside') },
      },
      { ...createRoadLayer('minorRoadEdges', 'minorRoads', 'map-road-edge', 0.5, 9), minzoom: 11 },
      createRoadLayer('majorRoadEdges', 'majorRoads', 'map-road-edge', 3.5, 16),
      { ...createRoadLayer('minorRoads', 'minorRoads', 'white', 0, 7), minzoom: 11 },
      createRoadLayer('majorRoads', 'majorRoads', 'white', 2, 13),
      {
        id: 'boundary',
        type: 'line',
        source: 'outline',
        paint: {
          'line-color': getThemeColor('primary'),
          'line-width': 1.5,
          'line-dasharray': [3, 2],
        },
      },
    ],
  };
}
