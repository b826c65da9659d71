import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../../hooks/adapters';
import { useDriverTrips, useQueuedActions, useStoreState } from '../../../hooks/driver';
import { useNotifications } from '../../../hooks/inbox';
import { formatTime } from '../../../i18n/format';

// More than the cancellations and reassignments that the server lists at one time.
const MAX_DISMISSED_COUNT = 100;

/** Returns the unread notifications of rides that were reassigned and are not in `trips` again. */
function useReassignments(trips = []) {
  const notifications = useNotifications().data ?? [];
  const rideIds = trips.flatMap(({ rides }) => rides.map(({ id }) => id));
  return notifications.filter(
    ({ kind, read_at: readAt, ride_id: rideId }) =>
      kind === 'trip_unassigned' && !readAt && !rideIds.includes(rideId),
  );
}

/** Returns one notice per cancelled or reassigned ride or failed action, until it is dismissed. */
export function useDriverNotices() {
  const { t } = useTranslation();
  const { actionQueue, noticeStore } = useAdapters().driverSync;
  const { query, trips } = useDriverTrips();
  const endedRides = query.data?.ended_rides ?? [];
  const reassignments = useReassignments(trips);
  // The ids of cancelled rides and of reassignment notifications.
  const dismissedIds = useStoreState(noticeStore)?.dismissedIds;
  const isVisible = ({ id }) => Boolean(dismissedIds) && !dismissedIds.includes(id);
  const failedActions = (useQueuedActions() ?? []).filter(({ status }) =>
    ['conflict', 'refused'].includes(status),
  );
  const cancelledRides = endedRides.filter(({ state }) => state === 'cancelled');

  function describeFailure({ status, refusalCode, refusalMessage }) {
    if (status === 'conflict') return t('driver.notice.conflict');
    if (refusalCode === 'not_found') return t('driver.notice.notYours');
    return refusalMessage ?? t('common.errors.unexpected');
  }

  const noticesByRideId = new Map();
  for (const { ride_id: rideId, title, body } of reassignments.filter(isVisible)) {
    noticesByRideId.set(rideId, { title, message: body });
  }
  for (const ride of cancelledRides.filter(isVisible)) {
    noticesByRideId.set(ride.id, {
      title: t('driver.notice.cancelledTitle', { name: ride.rider_first_name }),
      message: t('driver.notice.cancelledMessage', { time: formatTime(ride.planned_pickup_at) }),
    });
  }
  for (const action of failedActions) {
    noticesByRideId.set(action.rideId, {
      title: t('driver.notice.failedTitle', { name: action.riderName }),
      message: describeFailure(action),
    });
  }

  function dismissNotice(rideId) {
    const rideActions = failedActions.filter((action) => action.rideId === rideId);
    actionQueue.removeActions(rideActions.map(({ id }) => id));
    const ids = [
      ...cancelledRides.filter(({ id }) => id === rideId),
      ...reassignments.filter((notification) => notification.ride_id === rideId),
    ].map(({ id }) => id);
    noticeStore.update((state) => ({
      dismissedIds: [...state.dismissedIds, ...ids].slice(-MAX_DISMISSED_COUNT),
    }));
  }

  const notices = [...noticesByRideId].map(([rideId, notice]) => ({ rideId, ...notice }));
  return { notices, dismissNotice };
}
