import { useTranslation } from 'react-i18next';
import { BaseMap, MapMarker } from '../map';
import ApplePin from './ApplePin';

export default function MeetingPointMap({ meetingPoints, className, onAdd, onEdit }) {
  const { t } = useTranslation('meetingPoints');
  return (
    <BaseMap className={className} label={t('mapLabel')} focus={meetingPoints} onClick={onAdd}>
      {meetingPoints.map((point) => (
        <MapMarker key={point.id} lat={point.lat} lng={point.lng}>
          {/* Keyboard users reach the same action in the table. */}
          <button
            type="button"
            tabIndex={-1}
            title={point.name}
            className="block transition-transform hover:scale-125"
            onClick={() => onEdit(point)}
          >
            <ApplePin isActive={point.active} />
          </button>
        </MapMarker>
      ))}
    </BaseMap>
  );
}
