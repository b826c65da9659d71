import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { usePayForRide } from '../../../../hooks/booking';
import { useIsOnline } from '../../../../hooks/connectivity';
import { usePayerSelection } from '../../../../hooks/payerSelection';
import { useRide } from '../../../../hooks/rides';

export function useRidePayment(rideId) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const rideQuery = useRide(rideId);
  const payment = usePayForRide(rideId);
  const ride = rideQuery.data;
  const amountCents = ride?.price.private_total_cents;
  const payerSelection = usePayerSelection({ amountCents });
  const isAwaitingPayment = ride === undefined || ride.state === 'requested';

  // Ride status shows both outcomes: paid, or cancelled when the time to pay ran out.
  useEffect(() => {
    if (isFocused && !isAwaitingPayment) navigation.popTo('RideStatus', { rideId });
  }, [isAwaitingPayment, isFocused, navigation, rideId]);

  return {
    rideQuery,
    ride,
    payment,
    amountCents,
    payerSelection,
    isPayable: ride?.payment_status === 'declined',
    canPay: isOnline && payerSelection.payer !== null,
    payForRide: () => payment.mutate(payerSelection.payer),
    retryPayment: () => payment.mutate(payment.variables),
  };
}
