import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../../hooks/adapters';
import { useDriverTrips, useQueuedActions, useStoreState } from '../../../hooks/driver';
import { formatTime } from '../../../i18n/format';

// More than a driver's cancellations in the 24 hours that the server lists.
const MAX_DISMISSED_COUNT = 100;

/** Returns one notice per ride that was cancelled or has a failed action, until it is dismissed. */
export function useDriverNotices() {
  const { t } = useTranslation();
  const { actionQueue, noticeStore } = useAdapters().driverSync;
  const endedRides = useDriverTrips().query.data?.ended_rides ?? [];
  const dismissedRideIds = useStoreState(noticeStore)?.dismissedRideIds;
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
  for (const ride of cancelledRides) {
    if (!dismissedRideIds || dismissedRideIds.includes(ride.id)) continue;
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
    if (!cancelledRides.some(({ id }) => id === rideId)) return;
    noticeStore.update((state) => ({
      dismissedRideIds: [...state.dismissedRideIds, rideId].slice(-MAX_DISMISSED_COUNT),
    }));
  }

  const notices = [...noticesByRideId].map(([rideId, notice]) => ({ rideId, ...notice }));
  return { notices, dismissNotice };
}
