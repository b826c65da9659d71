import { useEffect, useState } from 'react';
import { useMap } from './MapContext';
import MapMarker from './MapMarker';

const CHARACTER_WIDTH_PX = 7;
const LABEL_HEIGHT_PX = 20;

function isOverlapping(first, second) {
  const minDistancePx = ((first.name.length + second.name.length) * CHARACTER_WIDTH_PX) / 2;
  return (
    Math.abs(first.x - second.x) < minDistancePx && Math.abs(first.y - second.y) < LABEL_HEIGHT_PX
  );
}

function isClipped({ name, x }, mapWidthPx) {
  const halfWidthPx = (name.length * CHARACTER_WIDTH_PX) / 2;
  return [0, mapWidthPx].some((edgeX) => Math.abs(x - edgeX) < halfWidthPx);
}

/** Leaves out each label that would cover an earlier one or cross a side of the map. */
function selectVisibleLabels(map, communes) {
  const labels = [];
  for (const commune of communes) {
    const label = { ...commune, ...map.project([commune.lng, commune.lat]) };
    if (isClipped(label, map.getContainer().clientWidth)) continue;
    if (!labels.some((other) => isOverlapping(label, other))) labels.push(label);
  }
  return labels;
}

/** HTML markers, because a text layer needs glyphs from a server. */
export default function CommuneLabels({ communes }) {
  const map = useMap();
  const [labels, setLabels] = useState(() => selectVisibleLabels(map, communes));
  useEffect(
    () => map.on('moveend', () => setLabels(selectVisibleLabels(map, communes))).unsubscribe,
    [map, communes],
  );

  return labels.map(({ name, lat, lng }) => (
    <MapMarker key={name} lat={lat} lng={lng} anchor="top" zIndex={0}>
      <div
        aria-hidden
        className="pt-2 font-sans text-xs font-semibold whitespace-nowrap text-neutral [text-shadow:0_0_3px_white,0_0_3px_white]"
      >
        {name}
      </div>
    </MapMarker>
  ));
}
