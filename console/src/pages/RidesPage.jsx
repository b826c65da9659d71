import { useTranslation } from 'react-i18next';
import BookForCallerButton from '../components/booking/BookForCallerButton';
import { DownloadButton, PageHeader } from '../components/common';
import RideFilters, { RIDE_FILTER_NAMES } from '../components/rides/RideFilters';
import RideTable from '../components/rides/RideTable';
import { useFilters } from '../hooks/useFilters';
import { useRides } from '../hooks/useRides';
import { useToday } from '../hooks/useServerTime';
import { RIDES_EXPORT_URL } from '../services/ridesApi';

export default function RidesPage() {
  const { t } = useTranslation('rides');
  const filters = useFilters(RIDE_FILTER_NAMES);
  const rides = useRides(filters.params);
  const today = useToday();
  return (
    <>
      <PageHeader title={t('title')} subtitle={t('subtitle')}>
        <DownloadButton
          url={RIDES_EXPORT_URL}
          params={filters.params}
          fileName={t('exportFileName', { date: today })}
        />
        <BookForCallerButton />
      </PageHeader>
      <RideFilters filters={filters} />
      <RideTable query={rides} filters={filters} />
    </>
  );
}
