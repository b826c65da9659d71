import { useEffect, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { pointSchema, toCoordinateInputs } from '../area/coordinates';
import { BaseMap, MapMarker } from '../map';
import ApplePin from './ApplePin';

const FIELD_NAMES = ['lat', 'lng'];

function parsePoint({ lat, lng }) {
  return pointSchema.isValidSync({ lat, lng }) ? pointSchema.cast({ lat, lng }) : null;
}

/** A map that shows and sets the `lat` and `lng` fields of the enclosing form. */
export default function PositionPicker() {
  const { t } = useTranslation('meetingPoints');
  const { setValue, subscribe } = useFormContext();
  const [lat, lng] = useWatch({ name: FIELD_NAMES });
  const point = parsePoint({ lat, lng });
  const [focusPoint, setFocusPoint] = useState(point);

  // The camera follows typed coordinates only, so that a click keeps the operator's zoom.
  useEffect(
    () =>
      subscribe({
        name: FIELD_NAMES,
        formState: { values: true },
        callback: ({ type, values }) => type === 'change' && setFocusPoint(parsePoint(values)),
      }),
    [subscribe],
  );

  function setPoint(newPoint) {
    for (const [name, text] of Object.entries(toCoordinateInputs(newPoint))) {
      setValue(name, text, { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <div className="flex flex-col gap-1">
      <BaseMap
        className="h-64"
        label={t('form.mapLabel')}
        focus={focusPoint && [focusPoint]}
        onClick={setPoint}
      >
        {point && (
          <MapMarker {...point} onDragEnd={setPoint}>
            <ApplePin isLarge />
          </MapMarker>
        )}
      </BaseMap>
      <p className="text-xs text-secondary">{t('form.mapHint')}</p>
    </div>
  );
}
