import { formatDuration, formatLocal, formatTime } from '../../utils/formatters';
import { toDateInput } from '../../utils/localTime';

export const formatRoute = (trip) => `${trip.start_label} → ${trip.end_label}`;
export const formatMinutes = (minuteCount) => formatDuration(minuteCount * 60);
export const formatShortDay = (instant) => formatLocal(instant, 'EEE d MMM');

/** Adds the day to the time, unless it is `today`. */
export function formatPickupTime(instant, today) {
  const time = formatTime(instant);
  return toDateInput(instant) === today ? time : `${formatShortDay(instant)}, ${time}`;
}

/** Returns "4 passengers, 4 skis" for a trip or a ride. */
export function describeLoad(t, { passengers, ski_count, child_seat_count }) {
  return [
    t('common:passengerCount', { count: passengers }),
    ski_count && t('dispatch:skiCount', { count: ski_count }),
    child_seat_count && t('dispatch:childSeatCount', { count: child_seat_count }),
  ]
    .filter(Boolean)
    .join(', ');
}

/** Returns "Private · 1 passenger · child" or "Shared · 2 bookings, 3 passengers". */
export function describeTrip(t, trip) {
  const load = describeLoad(t, trip);
  return [
    trip.rides.length > 1
      ? t('dispatch:sharedSummary', { total: trip.rides.length, load })
      : `${t(`common:services.${trip.service}`)} · ${load}`,
    trip.rides.some((ride) => ride.is_child) && t('dispatch:child'),
  ]
    .filter(Boolean)
    .join(' · ');
}
