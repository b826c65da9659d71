import { useTranslation } from 'react-i18next';
import { Column, Notice, QueryState } from '../../../../components';
import { formatDistance } from '../../../../i18n/format';
import { findServiceProblem } from '../../../../utils/rideLocations';
import { MEETING_POINT_RADIUS_M } from '../hooks/usePointPicker';
import { AddressForm } from './AddressForm';
import { CandidateRow } from './CandidateRow';
import { LocationSkeleton } from './LocationSkeleton';
import { SheetTitle } from './SheetTitle';

/** What is around the selected point: meeting points, the address form, or a refusal. */
export function PointDetails({ picker }) {
  return (
    <QueryState query={picker.surroundings} skeleton={<LocationSkeleton rowCount={2} />}>
      {(surroundings) => <Surroundings surroundings={surroundings} picker={picker} />}
    </QueryState>
  );
}

function Surroundings({ surroundings, picker }) {
  const { t } = useTranslation();
  const problem = findServiceProblem(surroundings);
  if (problem) {
    return (
      <Notice
        tone="danger"
        icon="wrong-location"
        title={t(`booking.picker.${problem}`)}
        message={t(`booking.picker.${problem}Hint`)}
      />
    );
  }

  const radius = formatDistance(MEETING_POINT_RADIUS_M);
  if (surroundings.meetingPoints.length > 0) {
    return (
      <>
        <SheetTitle
          title={t('booking.picker.nearbyTitle')}
          hint={t('booking.picker.nearbyHint', { radius })}
        />
        <Candidates picker={picker} />
      </>
    );
  }

  // A searched location already is an address, so it comes before the form.
  const isSearched = Boolean(picker.point.label);
  return (
    <>
      <SheetTitle
        title={t('booking.picker.noneNearbyTitle', { radius })}
        hint={t(isSearched ? 'booking.picker.searchedHint' : 'booking.picker.noneNearbyHint')}
      />
      {isSearched && <Candidates picker={picker} />}
      <AddressForm onSelect={picker.selectSearchResult} />
      {!isSearched && <Candidates picker={picker} />}
    </>
  );
}

function Candidates({ picker }) {
  const { t } = useTranslation();
  return (
    <Column gap="sm" role="radiogroup" aria-label={t(`booking.picker.${picker.end}Title`)}>
      {picker.candidates.map((candidate, index) => (
        <CandidateRow
          key={index}
          candidate={candidate}
          isSelected={candidate === picker.selectedLocation}
          onPress={() => picker.selectCandidate(index)}
        />
      ))}
    </Column>
  );
}
