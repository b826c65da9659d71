import { StackActions, useNavigation } from '@react-navigation/native';
import { useDraftActions } from './bookingDraft';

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
