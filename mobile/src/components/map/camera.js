import { getBounds } from '../../utils/geometry';

// The valley's extent, for the first start, before the area has loaded.
const DEFAULT_BOUNDS = [6.362, 44.785, 6.883, 45.123];
const POINT_MARGIN = 40;
const STREET_ZOOM = 15;

function addMargin({ top = 0, bottom = 0 }, margin) {
  return { top: top + margin, right: margin, bottom: bottom + margin, left: margin };
}

/** Frames the meeting points: most of the area around them is uninhabited mountain. */
export function getOverviewBounds(area) {
  if (!area) return DEFAULT_BOUNDS;
  return area.meeting_points.length > 1 ? getBounds(area.meeting_points) : area.bounds;
}

/** Converts the `focus` and `padding` of `AreaMap` to the camera of a map adapter. */
export function createCamera({ focus, padding, overviewBounds }) {
  if (!focus) return { bounds: overviewBounds, padding: addMargin(padding, POINT_MARGIN) };
  const { center, points, zoom = STREET_ZOOM } = focus;
  if (center) return { center, zoom, padding: addMargin(padding, 0) };
  const bounds = getBounds(points);
  const isSinglePoint = bounds[0] === bounds[2] && bounds[1] === bounds[3];
  if (isSinglePoint) return { center: points[0], zoom, padding: addMargin(padding, 0) };
  return { bounds, padding: addMargin(padding, POINT_MARGIN) };
}
