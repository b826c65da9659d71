import { useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';
import { useMap } from './MapContext';
import maplibre from './maplibre';

function createMarker(anchor) {
  const element = document.createElement('div');
  // Without a role and a label, maplibre announces every marker as a button called "Map marker".
  element.setAttribute('role', 'group');
  element.setAttribute('aria-label', '');
  return new maplibre.Marker({ element, anchor });
}

/** Draws `children` at a point. With `onDragEnd({ lat, lng })`, it can be dragged. */
export default function MapMarker({
  lat,
  lng,
  anchor = 'center',
  zIndex = 1,
  onDragEnd,
  children,
}) {
  const map = useMap();
  const [marker] = useState(() => createMarker(anchor));
  const isDraggable = Boolean(onDragEnd);
  const handleDragEnd = useEffectEvent(() => onDragEnd({ ...marker.getLngLat() }));

  useEffect(() => {
    marker.setLngLat([lng, lat]);
    marker.getElement().style.setProperty('z-index', zIndex);
  }, [marker, lat, lng, zIndex]);

  useEffect(() => {
    marker.addTo(map).setDraggable(isDraggable);
    const subscription = marker.on('dragend', () => handleDragEnd());
    return () => {
      subscription.unsubscribe();
      marker.setDraggable(false).remove();
    };
  }, [map, marker, isDraggable]);

  return createPortal(children, marker.getElement());
}
