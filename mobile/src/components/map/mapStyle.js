/** Sources and layers in the Mapbox style specification, which both map adapters draw. */

import { createCircleRing } from '../../utils/geometry';

export const CAMERA_DURATION_MS = 500;
export const MAX_ZOOM = 18;

const WORLD_RING = [
  [-180, -85],
  [180, -85],
  [180, 85],
  [-180, 85],
  [-180, -85],
];
const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' };

// Absent data gives an empty source, so that layers keep their order when the data arrives.
function toFeatureCollection(geometry) {
  const features = geometry ? [{ type: 'Feature', properties: {}, geometry }] : [];
  return { type: 'FeatureCollection', features };
}

/** Returns a width expression that grows from `overviewPx` at zoom 9 to `streetPx` at zoom 17. */
function scaleWidth(overviewPx, streetPx) {
  return ['interpolate', ['exponential', 1.5], ['zoom'], 9, overviewPx, 17, streetPx];
}

function createLineLayer(id, color, width, paint = {}) {
  return {
    id,
    type: 'line',
    layout: ROUND_LINE,
    paint: { 'line-color': color, 'line-width': width, ...paint },
  };
}

function createFillLayer(id, color, opacity) {
  return { id, type: 'fill', paint: { 'fill-color': color, 'fill-opacity': opacity } };
}

/** Returns the polygon of everything outside `outline`, a Polygon or a MultiPolygon. */
function invertOutline(outline) {
  const polygons = outline.type === 'Polygon' ? [outline.coordinates] : outline.coordinates;
  return { type: 'Polygon', coordinates: [WORLD_RING, ...polygons.map(([exterior]) => exterior)] };
}

function createRoadSource(id, geometry, widthFactor, colors) {
  const casingWidth = scaleWidth(4 * widthFactor, 16 * widthFactor);
  const roadWidth = scaleWidth(2.2 * widthFactor, 13 * widthFactor);
  return {
    id,
    data: toFeatureCollection(geometry),
    layers: [
      createLineLayer(`${id}-casing`, colors.map.roadCasing, casingWidth),
      createLineLayer(id, colors.map.road, roadWidth),
    ],
  };
}

export function createBlankStyle(backgroundColor) {
  return {
    version: 8,
    sources: {},
    layers: [{ id: 'blank', type: 'background', paint: { 'background-color': backgroundColor } }],
  };
}

export function createAreaSources(area, colors) {
  return [
    {
      id: 'reinette-outside',
      data: toFeatureCollection(area && invertOutline(area.outline)),
      layers: [createFillLayer('reinette-outside', colors.map.outside, 0.8)],
    },
    createRoadSource('reinette-minor-roads', area?.roads.minor, 0.6, colors),
    createRoadSource('reinette-major-roads', area?.roads.major, 1, colors),
    {
      id: 'reinette-outline',
      data: toFeatureCollection(area?.outline),
      layers: [
        createLineLayer('reinette-outline', colors.map.outline, 1.5, { 'line-dasharray': [3, 3] }),
      ],
    },
  ];
}

export function createCircleSource(circle, colors) {
  const ring = circle && createCircleRing(circle.center, circle.radiusM);
  return {
    id: 'reinette-circle',
    data: toFeatureCollection(ring && { type: 'Polygon', coordinates: [ring] }),
    layers: [
      createFillLayer('reinette-circle', colors.map.outline, 0.1),
      createLineLayer('reinette-circle-edge', colors.map.outline, 1.5),
    ],
  };
}

export function createRouteSource(positions, colors) {
  const line = positions?.length > 1 && { type: 'LineString', coordinates: positions };
  return {
    id: 'reinette-route',
    data: toFeatureCollection(line),
    layers: [
      createLineLayer('reinette-route-casing', colors.map.land, 8),
      createLineLayer('reinette-route', colors.map.route, 4.5),
    ],
  };
}
