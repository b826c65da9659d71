import { StackActions, useNavigation } from '@react-navigation/native';
import { useDraftActions } from './bookingDraft';
import { useProfile } from './profile';

/** Returns the `[name, params]` of the route that asks for what `draft` still lacks. */
export function getNextBookingRoute({ pickup, dropoff }) {
  if (!pickup) return ['PointPicker', { end: 'pickup' }];
  if (!dropoff) return ['PointPicker', { end: 'dropoff' }];
  return ['RideOptions'];
}

/** Returns the actions that replace the booking draft and open its next step. */
export function useStartBooking() {
  const navigation = useNavigation();
  const profile = useProfile();
  const { startDraft } = useDraftActions();

  function startBooking(fields) {
    startDraft(fields);
    navigation.navigate(...getNextBookingRoute(fields));
  }

  function copyRideFields(ride) {
    const isOwnRide = ride.rider_id === profile.id;
    return {
      pickup: ride.pickup,
      dropoff: ride.dropoff,
      passengers: ride.passengers,
      skiCount: ride.ski_count,
      bagCount: ride.bag_count,
      childSeatCount: ride.child_seat_count,
      child: isOwnRide ? null : { id: ride.rider_id, firstName: ride.rider_first_name },
    };
  }

  function bookReturn(ride) {
    // The return of a ride that has not ended cannot leave now, so the rider is asked when.
    const scheduledAt = ride.ended_at ? null : ride.planned_dropoff_at;
    startDraft({
      ...copyRideFields(ride),
      pickup: ride.dropoff,
      dropoff: ride.pickup,
      scheduledAt,
    });
    navigation.navigate('RideOptions', { shouldAskTime: scheduledAt !== null });
  }

  return {
    startBooking,
    bookReturn,
    bookAgain: (ride) => startBooking(copyRideFields(ride)),
    bookForChild: ({ id, firstName }) => startBooking({ child: { id, firstName } }),
    joinInvitation: (invitationToken, invitation) =>
      startBooking({
        pickup: invitation.suggested_pickup,
        dropoff: invitation.suggested_dropoff,
        scheduledAt: invitation.scheduled_at,
        service: invitation.service,
        isShared: true,
        invitationToken,
      }),
  };
}

/** Returns `openBookedRide(ride)`, which leaves the booking flow and clears its draft. */
export function useOpenBookedRide() {
  const navigation = useNavigation();
  const { startDraft } = useDraftActions();
  return function openBookedRide(ride) {
    const params = { rideId: ride.id };
    navigation.dispatch(StackActions.popTo('Tabs'));
    navigation.navigate('RideStatus', params);
    if (ride.state === 'requested') navigation.navigate('RidePayment', params);
    startDraft();
  };
}
