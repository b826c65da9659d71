import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import BookForCallerButton from '../components/booking/BookForCallerButton';
import { Card, PageHeader, QueryState } from '../components/common';
import DispatchMap from '../components/dispatch/DispatchMap';
import DispatchStats from '../components/dispatch/DispatchStats';
import DispatchWarnings from '../components/dispatch/DispatchWarnings';
import TripDialog from '../components/dispatch/TripDialog';
import TripQueue from '../components/dispatch/TripQueue';
import VehicleTimeline from '../components/dispatch/VehicleTimeline';
import { useDispatchBoard } from '../hooks/useDispatch';
import { useFilters } from '../hooks/useFilters';
import { useServerTime } from '../hooks/useServerTime';
import { formatDay } from '../utils/formatters';

function DispatchBoard({ board, onOpenTrip, onMoveTimeline }) {
  const [chosenTripId, setChosenTripId] = useState(null);
  const trips = board.trips_to_assign;
  const selectedTripId = (trips.find((trip) => trip.id === chosenTripId) ?? trips[0])?.id;
  return (
    <>
      <DispatchStats board={board} />
      <DispatchWarnings warnings={board.warnings} onOpenTrip={onOpenTrip} />
      <div className="grid gap-4 xl:grid-cols-[13fr_15fr]">
        <TripQueue
          trips={trips}
          totalCount={board.to_assign_count}
          selectedTripId={selectedTripId}
          onSelect={setChosenTripId}
          onOpen={onOpenTrip}
        />
        <DispatchMap vehicles={board.vehicles} warnings={board.warnings} tripId={selectedTripId} />
      </div>
      <VehicleTimeline board={board} onOpenTrip={onOpenTrip} onMove={onMoveTimeline} />
    </>
  );
}

export default function DispatchPage() {
  const { t } = useTranslation('dispatch');
  const [timelineStartsAt, setTimelineStartsAt] = useState(null);
  const { values, update } = useFilters(['trip']);
  const query = useDispatchBoard(timelineStartsAt);
  const day = formatDay(useServerTime());
  return (
    <>
      <PageHeader
        title={t('title')}
        subtitle={query.data?.has_night_service ? t('nightSubtitle', { day }) : day}
      >
        <BookForCallerButton />
      </PageHeader>
      {query.data ? (
        <DispatchBoard
          board={query.data}
          onOpenTrip={(tripId) => update({ trip: tripId })}
          onMoveTimeline={setTimelineStartsAt}
        />
      ) : (
        <Card isFlush>
          <QueryState query={query} />
        </Card>
      )}
      {values.trip && <TripDialog tripId={values.trip} onClose={() => update({ trip: '' })} />}
    </>
  );
}
