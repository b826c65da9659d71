import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../components';
import { useArea } from '../../../../hooks/area';
import { SearchResultRow } from './LocationRow';
import { LocationSection } from './LocationSection';

const compareByCommune = (first, second) =>
  first.commune.localeCompare(second.commune) || first.name.localeCompare(second.name);

/** Lists every meeting point, for a visitor who does not know the local names. */
export function NoResults({ onSelect }) {
  const { t } = useTranslation();
  const meetingPoints = useArea().data?.meeting_points ?? [];
  const results = meetingPoints
    .map((meetingPoint) => ({ ...meetingPoint, kind: 'meeting_point' }))
    .sort(compareByCommune);
  return (
    <>
      <Notice
        tone="neutral"
        icon="search-off"
        title={t('booking.picker.noResultsTitle')}
        message={t('booking.picker.noResultsMessage')}
      />
      <LocationSection title={t('booking.picker.meetingPoints')}>
        {results.map((result) => (
          <SearchResultRow key={result.id} result={result} onPress={() => onSelect(result)} />
        ))}
      </LocationSection>
    </>
  );
}
