import { useTranslation } from 'react-i18next';
import { searchLocations } from '../../services/ridesApi';
import { SearchField, SelectField, TextField } from '../forms';
import { COUNT_RANGES } from './bookingForm';

function listCountOptions({ min, max }) {
  return Array.from({ length: max - min + 1 }, (_, index) => ({
    value: min + index,
    label: min + index,
  }));
}

export default function TripFields({ isScheduled, hasTransportNumber }) {
  const { t } = useTranslation('booking');
  const locationProps = {
    placeholder: t('locationPlaceholder'),
    queryKey: ['area', 'search'],
    search: searchLocations,
    describe: ({ label, kind }) => ({ title: label, subtitle: t(`locationKinds.${kind}`) }),
  };
  const timingOptions = [
    { value: 'now', label: t('now') },
    { value: 'later', label: t('later') },
  ];

  return (
    <>
      <SearchField name="pickup" label={t('rides:fields.pickup')} {...locationProps} />
      <SearchField name="dropoff" label={t('rides:fields.dropoff')} {...locationProps} />
      <div className="grid gap-3 sm:grid-cols-2">
        <SelectField name="timing" label={t('when')} options={timingOptions} />
        {isScheduled && <TextField name="localTime" type="datetime-local" label={t('localTime')} />}
      </div>
      <div className="grid grid-cols-2 items-end gap-3 sm:grid-cols-4">
        {Object.entries(COUNT_RANGES).map(([name, range]) => (
          <SelectField
            key={name}
            name={name}
            label={t(`rides:fields.${name}`)}
            options={listCountOptions(range)}
          />
        ))}
      </div>
      {hasTransportNumber && (
        <TextField name="transport_number" label={t('rides:fields.transportNumber')} />
      )}
      <TextField name="note" label={t('rides:fields.note')} />
    </>
  );
}
