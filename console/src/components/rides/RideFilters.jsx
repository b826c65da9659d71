import { useTranslation } from 'react-i18next';
import { DateRangeFilter, FilterBar, SearchFilter, SelectFilter } from '../common';

export const RIDE_FILTER_NAMES = ['q', 'state', 'service', 'from_date', 'to_date'];

export default function RideFilters({ filters }) {
  const { t } = useTranslation('rides');
  const listOptions = (key) =>
    Object.entries(t(key, { returnObjects: true })).map(([value, label]) => ({ value, label }));
  return (
    <FilterBar filters={filters}>
      <SearchFilter filters={filters} label={t('search')} />
      <SelectFilter
        filters={filters}
        name="state"
        label={t('common:fields.status')}
        options={listOptions('common:rideStates')}
      />
      <SelectFilter
        filters={filters}
        name="service"
        label={t('fields.service')}
        options={listOptions('common:services')}
      />
      <DateRangeFilter filters={filters} />
    </FilterBar>
  );
}
