/** Clusters meeting points into pins and lays out their labels, for both map adapters. */

import Supercluster from 'supercluster';
import { projectPoint, toPoint, toPosition } from '../../utils/geometry';

export const PIN_SIZE = 28;
const LABEL_HEIGHT = 16;
export const LABEL_MAX_WIDTH = 180;
export const LABEL_OFFSET = PIN_SIZE / 2 + 3;

const CLUSTER_RADIUS_PX = 50;
const CLUSTER_MAX_ZOOM = 15;
// From this zoom on a label names the meeting point; below it, the commune.
const POINT_LABEL_ZOOM = 11;
const CHARACTER_WIDTH = 6.6;
// Mapbox recommends at most about 100 marker views, and each label is one too.
const MAX_PIN_COUNT = 60;
// The corner that the locate button covers, at the bottom right of the visible map.
const CONTROLS_WIDTH = 68;
const CONTROLS_HEIGHT = 84;
const CREDITS_HEIGHT = 22;

export function createPinIndex(meetingPoints) {
  const features = meetingPoints.map((meetingPoint) => ({
    type: 'Feature',
    properties: { meetingPoint },
    geometry: { type: 'Point', coordinates: toPosition(meetingPoint) },
  }));
  return new Supercluster({ radius: CLUSTER_RADIUS_PX, maxZoom: CLUSTER_MAX_ZOOM }).load(features);
}

function findMostFrequent(values) {
  const counts = new Map();
  values.forEach((value) => counts.set(value, (counts.get(value) ?? 0) + 1));
  return [...counts].reduce((best, entry) => (entry[1] > best[1] ? entry : best))[0];
}

function toPin(index, { id, properties, geometry }, zoom) {
  const leaves = properties.cluster ? index.getLeaves(id, Infinity) : [{ properties }];
  const meetingPoints = leaves.map((leaf) => leaf.properties.meetingPoint);
  const hasPointLabel = !properties.cluster && zoom >= POINT_LABEL_ZOOM;
  return {
    id: properties.cluster ? `cluster-${id}` : meetingPoints[0].id,
    point: toPoint(geometry.coordinates),
    meetingPoints,
    label: hasPointLabel
      ? meetingPoints[0].name
      : findMostFrequent(meetingPoints.map((meetingPoint) => meetingPoint.commune)),
    expansionZoom: properties.cluster ? index.getClusterExpansionZoom(id) : null,
  };
}

function createBox(x, y, width, height) {
  return { left: x - width / 2, right: x + width / 2, top: y - height / 2, bottom: y + height / 2 };
}

function isOverlapping(first, second) {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

/** Returns the boxes that `label` could occupy around `{x, y}`, by side, best first. */
function listLabelBoxes(label, { x, y }) {
  const width = Math.min(label.length * CHARACTER_WIDTH, LABEL_MAX_WIDTH);
  const xOffset = LABEL_OFFSET + width / 2;
  const yOffset = LABEL_OFFSET + LABEL_HEIGHT / 2;
  return [
    ['right', createBox(x + xOffset, y, width, LABEL_HEIGHT)],
    ['left', createBox(x - xOffset, y, width, LABEL_HEIGHT)],
    ['bottom', createBox(x, y + yOffset, width, LABEL_HEIGHT)],
    ['top', createBox(x, y - yOffset, width, LABEL_HEIGHT)],
  ];
}

/** Sets `labelSide` on each pin: null when the label repeats an earlier one or fits nowhere. */
function layOutLabels(pins, { zoom, bounds: [west, south, east] }, bottomOffset) {
  const { x: minX } = projectPoint({ lat: south, lng: west }, zoom);
  const { x: maxX, y: maxY } = projectPoint({ lat: south, lng: east }, zoom);
  const controlsBox = {
    left: maxX - CONTROLS_WIDTH,
    right: maxX,
    top: maxY - bottomOffset - CONTROLS_HEIGHT,
    bottom: maxY,
  };
  const pixels = pins.map((pin) => projectPoint(pin.point, zoom));
  const occupiedBoxes = pixels.map(({ x, y }) => createBox(x, y, PIN_SIZE + 4, PIN_SIZE + 4));
  const usedLabels = new Set();
  const isFree = (box) =>
    box.left >= minX &&
    box.right <= maxX &&
    box.bottom <= maxY - bottomOffset - CREDITS_HEIGHT &&
    !isOverlapping(controlsBox, box) &&
    !occupiedBoxes.some((used) => isOverlapping(used, box));

  return pins.map((pin, pinIndex) => {
    const candidates = usedLabels.has(pin.label) ? [] : listLabelBoxes(pin.label, pixels[pinIndex]);
    const [labelSide = null, labelBox] = candidates.find(([, box]) => isFree(box)) ?? [];
    if (labelSide) {
      occupiedBoxes.push(labelBox);
      usedLabels.add(pin.label);
    }
    return { ...pin, labelSide };
  });
}

/**
 * Returns the pins inside `viewport` (`{zoom, bounds}`), largest cluster first. `bottomOffset` is
 * the height that other views cover at the bottom of the map.
 */
export function listPins(index, viewport, bottomOffset = 0) {
  const pins = index
    .getClusters(viewport.bounds, Math.round(viewport.zoom))
    .map((feature) => toPin(index, feature, viewport.zoom))
    .sort((first, second) => second.meetingPoints.length - first.meetingPoints.length)
    .slice(0, MAX_PIN_COUNT);
  return layOutLabels(pins, viewport, bottomOffset);
}
