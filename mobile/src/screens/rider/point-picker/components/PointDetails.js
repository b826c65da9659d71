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

  const hasMeetingPoints = surroundings.meetingPoints.length > 0;
  const textKey = hasMeetingPoints ? 'booking.picker.nearby' : 'booking.picker.noneNearby';
  const radius = formatDistance(MEETING_POINT_RADIUS_M);
  const title = t(`${textKey}Title`, { radius });
  return (
    <>
      <SheetTitle title={title} hint={t(`${textKey}Hint`, { radius })} />
      {!hasMeetingPoints && <AddressForm onSelect={picker.selectSearchResult} />}
      <Column gap="sm" role="radiogroup" aria-label={title}>
        {picker.candidates.map((candidate, index) => (
          <CandidateRow
            key={candidate.meeting_point_id}
            candidate={candidate}
            isSelected={candidate === picker.selectedLocation}
            onPress={() => picker.selectCandidate(index)}
          />
        ))}
      </Column>
    </>
  );
}
