import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import CommuneLabels from './CommuneLabels';
import { MapContext } from './MapContext';
import { createBaseStyle, getBaseGeometries } from './baseStyle';
import maplibre from './maplibre';

const FIT_OPTIONS = { padding: 48, maxZoom: 15 };

/** Returns `[west, south, east, north]`. */
function calculateBounds(points) {
  const lngs = points.map((point) => point.lng ?? point[0]);
  const lats = points.map((point) => point.lat ?? point[1]);
  return [Math.min(...lngs), Math.min(...lats), Math.max(...lngs), Math.max(...lats)];
}

export default function MapCanvas({ area, label, focus, onClick, children }) {
  const { t } = useTranslation();
  const containerRef = useRef(null);
  const [map, setMap] = useState(null);
  const [isIdle, setIsIdle] = useState(false);
  const [west, south, east, north] = calculateBounds(focus?.length ? focus : area.communes);

  const createMap = useEffectEvent(
    () =>
      new maplibre.Map({
        container: containerRef.current,
        style: createBaseStyle(area),
        bounds: [west, south, east, north],
        fitBoundsOptions: FIT_OPTIONS,
        maxZoom: 18,
        maxPitch: 0,
        dragRotate: false,
        attributionControl: false,
        locale: {
          'Map.Title': label,
          'NavigationControl.ZoomIn': t('map.zoomIn'),
          'NavigationControl.ZoomOut': t('map.zoomOut'),
        },
      }),
  );
  const handleClick = useEffectEvent(({ lngLat, originalEvent }) => {
    if (!originalEvent.target.closest('button, a')) onClick?.({ lat: lngLat.lat, lng: lngLat.lng });
  });

  useEffect(() => {
    const newMap = createMap();
    newMap.addControl(new maplibre.NavigationControl({ showCompass: false }));
    newMap.on('load', () => setMap(newMap));
    newMap.on('click', (event) => handleClick(event));
    newMap.on('movestart', () => setIsIdle(false));
    newMap.on('idle', () => setIsIdle(true));
    return () => newMap.remove();
  }, []);

  useEffect(() => {
    map?.fitBounds([west, south, east, north], { ...FIT_OPTIONS, duration: 400 });
  }, [map, west, south, east, north]);

  useEffect(() => {
    for (const [id, geometry] of Object.entries(getBaseGeometries(area))) {
      map?.getSource(id).setData(geometry);
    }
  }, [map, area]);

  return (
    <div aria-busy={!isIdle} data-map-state={isIdle ? 'idle' : 'busy'} className="absolute inset-0">
      <div ref={containerRef} className="isolate h-full" />
      <p className="pointer-events-none absolute right-0 bottom-0 rounded-tl bg-card px-1.5 text-[10px]/4 text-neutral">
        {area.credits.join(' · ')}
      </p>
      {map && (
        <MapContext value={map}>
          <CommuneLabels communes={area.communes} />
          {children}
        </MapContext>
      )}
    </div>
  );
}
