import { i18n } from '../../../i18n';
import {
  formatDateTime,
  formatDay,
  formatDuration,
  formatPrice,
  formatTime,
} from '../../../i18n/format';

// Beyond this, a pickup time reads better than a countdown.
const MAX_COUNTDOWN_S = 45 * 60;

const translate = (key, values) => i18n.t(`rideStatus.headline.${key}`, values);

function describePayment(ride) {
  if (ride.payment_status === 'pending') {
    return { title: translate('paymentPending'), subtitle: translate('paymentPendingHint') };
  }
  return {
    title: translate('paymentDeclined'),
    subtitle: translate('payBy', { time: formatTime(ride.payment_due_at) }),
  };
}

function describePickup(ride, etaS, now) {
  const driver = ride.driver_first_name;
  const subtitle = translate('meetAt', { location: ride.pickup.label });
  const isEnRoute = ride.state === 'en_route';
  if (isEnRoute && ride.arrived_at) return { title: translate('driverHere', { driver }), subtitle };
  if (etaS !== null && (isEnRoute || etaS <= MAX_COUNTDOWN_S)) {
    return { title: translate('arrivingIn', { duration: formatDuration(etaS) }), subtitle };
  }
  if (isEnRoute) return { title: translate('driverOnTheWay', { driver }), subtitle };
  return { title: formatDateTime(ride.planned_pickup_at, now), subtitle };
}

function describeJourney(ride, etaS, now) {
  const location = ride.dropoff.label;
  if (etaS === null) {
    return { title: translate('underWay'), subtitle: translate('headingTo', { location }) };
  }
  return {
    title: translate('dropoffIn', { duration: formatDuration(etaS) }),
    subtitle: translate('dropoffAt', { location, time: formatTime(now.getTime() + etaS * 1000) }),
  };
}

function describeFee(ride) {
  return ride.fee_cents > 0
    ? translate('fee', { fee: formatPrice(ride.fee_cents) })
    : translate('noCharge');
}

/** Returns the `title` and `subtitle` of the screen. `etaS` is null or absent when unknown. */
export function describeRide(ride, { etaS = null }, now) {
  switch (ride.state) {
    case 'requested':
      return describePayment(ride);
    case 'picked_up':
      return describeJourney(ride, etaS, now);
    case 'completed':
      return {
        title: translate('arrived', { time: formatTime(ride.ended_at) }),
        subtitle: translate('paid', {
          day: formatDay(ride.ended_at, now),
          price: formatPrice(ride.price_cents),
        }),
      };
    case 'cancelled':
      return { title: translate('cancelled'), subtitle: describeFee(ride) };
    case 'no_show':
      return { title: translate('noShow'), subtitle: describeFee(ride) };
    default:
      return describePickup(ride, etaS, now);
  }
}
