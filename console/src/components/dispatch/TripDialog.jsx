import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useTrip, useTripAssignment } from '../../hooks/useDispatch';
import { unassignTrip } from '../../services/dispatchApi';
import { formatDay, formatTime } from '../../utils/formatters';
import { Button, Dialog, DialogActions, Notice, PhoneLink, QueryState } from '../common';
import TripRides from './TripRides';
import VehicleOptions from './VehicleOptions';

/** Returns why the trip cannot be given to a vehicle, as a translation key, or null. */
function findLockReason({ rides }) {
  if (rides.some((ride) => ride.state === 'picked_up')) return 'trip.onBoard';
  return rides.every((ride) => ride.state === 'requested') ? 'trip.unpaid' : null;
}

function TripContent({ trip, onClose }) {
  const { t } = useTranslation('dispatch');
  const assignment = useTripAssignment(trip);
  const removal = useAction(() => unassignTrip(trip.id), { successMessage: t('trip.unassigned') });
  const lockReason = findLockReason(trip);
  const error = assignment.error ?? removal.error;
  return (
    <>
      <TripRides rides={trip.rides} />
      {trip.driver && (
        <p>
          {t('trip.driver', { name: trip.driver.name })} · <PhoneLink phone={trip.driver.phone} />
        </p>
      )}
      {lockReason ? (
        <Notice>{t(lockReason)}</Notice>
      ) : (
        <VehicleOptions trip={trip} assignment={assignment} onAssigned={onClose} />
      )}
      <DialogActions>
        {error && (
          <div className="w-full">
            <Notice tone="danger">{error.message}</Notice>
          </div>
        )}
        {trip.is_assigned && !lockReason && (
          <Button
            variant="secondary"
            isLoading={removal.isPending}
            onClick={() => removal.mutate()}
          >
            {t('trip.unassign')}
          </Button>
        )}
        <Button variant="secondary" onClick={onClose}>
          {t('common:actions.close')}
        </Button>
      </DialogActions>
    </>
  );
}

export default function TripDialog({ tripId, onClose }) {
  const { t } = useTranslation('dispatch');
  const query = useTrip(tripId);
  const hasEnded = query.error?.code === 'not_found';
  const trip = hasEnded ? undefined : query.data;
  return (
    <Dialog
      title={trip ? t('trip.title', { time: formatTime(trip.starts_at) }) : t('trip.defaultTitle')}
      description={
        trip &&
        `${formatDay(trip.starts_at)} · ${t('trip.until', { time: formatTime(trip.ends_at) })}`
      }
      onClose={onClose}
    >
      {hasEnded ? (
        <Notice>{t('trip.ended')}</Notice>
      ) : (
        <QueryState query={query}>
          {(data) => <TripContent trip={data} onClose={onClose} />}
        </QueryState>
      )}
    </Dialog>
  );
}
