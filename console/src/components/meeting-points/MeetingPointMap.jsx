import { useEffect, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { BaseMap, MapMarker, useMap } from '../map';
import ApplePin from './ApplePin';

const CLUSTER_RADIUS_PX = 32;
const CLUSTER_ZOOM_STEP = 2;

/** Groups the points whose pins would overlap at the map's zoom. */
function clusterPoints(map, points) {
  const clusters = [];
  for (const point of points) {
    const { x, y } = map.project([point.lng, point.lat]);
    const cluster = clusters.find((item) => Math.hypot(item.x - x, item.y - y) < CLUSTER_RADIUS_PX);
    if (cluster) cluster.points.push(point);
    else clusters.push({ x, y, points: [point] });
  }
  return clusters.map((cluster) => cluster.points);
}

function ClusteredPins({ meetingPoints, onEdit }) {
  const map = useMap();
  const [, rerender] = useReducer((renderCount) => renderCount + 1, 0);
  useEffect(() => map.on('zoomend', rerender).unsubscribe, [map]);

  function zoomIn({ lat, lng }) {
    map.easeTo({ center: [lng, lat], zoom: map.getZoom() + CLUSTER_ZOOM_STEP });
  }

  return clusterPoints(map, meetingPoints).map((points) => {
    const [first] = points;
    const isCluster = points.length > 1;
    return (
      <MapMarker key={first.id} lat={first.lat} lng={first.lng}>
        {/* Keyboard users reach each point in the table. */}
        <button
          type="button"
          tabIndex={-1}
          title={points.map((point) => point.name).join(', ')}
          className="relative block font-sans transition-transform hover:scale-125"
          onClick={() => (isCluster ? zoomIn(first) : onEdit(first))}
        >
          <ApplePin isActive={points.some((point) => point.active)} />
          {isCluster && (
            <span className="absolute -top-1.5 left-3.5 min-w-4 rounded-full bg-deep px-1 text-[10px]/4 font-semibold text-white">
              {points.length}
            </span>
          )}
        </button>
      </MapMarker>
    );
  });
}

export default function MeetingPointMap({ meetingPoints, className, onAdd, onEdit }) {
  const { t } = useTranslation('meetingPoints');
  return (
    <BaseMap className={className} label={t('mapLabel')} focus={meetingPoints} onClick={onAdd}>
      <ClusteredPins meetingPoints={meetingPoints} onEdit={onEdit} />
    </BaseMap>
  );
}
