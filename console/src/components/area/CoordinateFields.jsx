import { useTranslation } from 'react-i18next';
import { TextField } from '../forms';

/** The fields of `pointSchema`. */
export default function CoordinateFields() {
  const { t } = useTranslation('meetingPoints');
  return (
    <div className="grid grid-cols-2 gap-4">
      <TextField name="lat" label={t('fields.lat')} inputMode="decimal" />
      <TextField name="lng" label={t('fields.lng')} inputMode="decimal" />
    </div>
  );
}
