import maplibregl from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { createContext, useContext, useEffect, useEffectEvent, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import { CAMERA_DURATION_MS, createBlankStyle, MAX_ZOOM } from '../../src/components/map/mapStyle';
import { toPosition } from '../../src/utils/geometry';

const MapContext = createContext(null);
const ANCHOR_NAMES = { '0,0.5': 'left', '1,0.5': 'right', '0.5,0': 'top', '0.5,1': 'bottom' };
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

function moveCamera(map, { bounds, center, zoom, padding }, duration) {
  map.resize();
  const point = center && toPosition(center);
  const target = map.cameraForBounds(bounds ?? [point, point], {
    padding,
    maxZoom: zoom ?? MAX_ZOOM,
  });
  // `target` is undefined while the screen is hidden and the map has no size.
  if (target) map.easeTo({ ...target, padding: NO_PADDING, duration });
}

function Source({ source }) {
  const map = useContext(MapContext);

  useEffect(() => {
    if (map.getSource(source.id)) {
      map.getSource(source.id).setData(source.data);
      return;
    }
    map.addSource(source.id, { type: 'geojson', data: source.data });
    source.layers.forEach((layer) => map.addLayer({ ...layer, source: source.id }));
  }, [map, source]);

  return null;
}

function Marker({ point, anchor, isPressable = false, children }) {
  const map = useContext(MapContext);
  const [marker] = useState(() => {
    const element = document.createElement('div');
    element.style.pointerEvents = isPressable ? 'auto' : 'none';
    element.style.zIndex = isPressable ? '0' : '1';
    return new maplibregl.Marker({
      element,
      anchor: (anchor && ANCHOR_NAMES[[anchor.x, anchor.y]]) ?? 'center',
    }).setLngLat(toPosition(point));
  });

  useEffect(() => {
    marker.addTo(map);
    // The marker's content carries the role and the label.
    marker.getElement().removeAttribute('role');
    marker.getElement().removeAttribute('aria-label');
    return () => marker.remove();
  }, [map, marker]);

  useEffect(() => {
    marker.setLngLat([point.lng, point.lat]);
  }, [marker, point.lat, point.lng]);

  return createPortal(children, marker.getElement());
}

function MaplibreView({ sources, camera, backgroundColor, onPress, onViewportChange, children }) {
  const containerRef = useRef(null);
  const [map, setMap] = useState(null);
  const isCameraSetRef = useRef(false);

  const handleClick = useEffectEvent(({ target, originalEvent, lngLat }) => {
    if (originalEvent.target === target.getCanvas())
      onPress?.({ lat: lngLat.lat, lng: lngLat.lng });
  });
  const handleMoveEnd = useEffectEvent(({ target }) => {
    // A hidden screen has no size, and its viewport is meaningless.
    if (!isCameraSetRef.current || target.getContainer().clientWidth === 0) return;
    onViewportChange({ zoom: target.getZoom(), bounds: target.getBounds().toArray().flat() });
  });

  useEffect(() => {
    const container = containerRef.current;
    const instance = new maplibregl.Map({
      container,
      style: createBlankStyle(backgroundColor),
      attributionControl: false,
      dragRotate: false,
      maxZoom: MAX_ZOOM,
    });
    instance.on('style.load', () => setMap(instance));
    instance.on('click', (event) => handleClick(event));
    instance.on('moveend', (event) => handleMoveEnd(event));
    // Browser tests and screenshots wait for `aria-busy` to be false.
    instance.on('render', () => container.setAttribute('aria-busy', 'true'));
    instance.on('idle', () => container.setAttribute('aria-busy', 'false'));
    return () => instance.remove();
  }, [backgroundColor]);

  useEffect(() => {
    if (!map) return;
    const duration = isCameraSetRef.current ? CAMERA_DURATION_MS : 0;
    isCameraSetRef.current = true;
    moveCamera(map, camera, duration);
  }, [map, camera]);

  return (
    <div ref={containerRef} aria-busy="true" style={{ position: 'absolute', inset: 0, zIndex: 0 }}>
      {map && (
        <MapContext value={map}>
          {sources.map((source) => (
            <Source key={source.id} source={source} />
          ))}
          {children}
        </MapContext>
      )}
    </div>
  );
}

// Layer colours are set once, so a change of theme recreates the map.
function MapView(props) {
  return <MaplibreView key={props.backgroundColor} {...props} />;
}

/** The browser preview's map adapter. It draws the blank base and loads no tiles. */
export const maplibreMap = { MapView, Marker };
