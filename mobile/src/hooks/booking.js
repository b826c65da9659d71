import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  bookRide,
  clearPendingBooking,
  fetchInvitation,
  fetchQuote,
  payForRide,
  readPendingBooking,
} from '../services/bookingApi';
import { buildQuoteRequest } from '../services/bookingRequests';
import { fetchRides } from '../services/ridesApi';
import { useAdapters } from './adapters';
import { getRideKey } from './rides';

const QUOTE_REFRESH_INTERVAL_MS = 20_000;
const PENDING_BOOKING_KEY = ['pendingBooking'];
const PAYMENT_DOMAINS = ['rides', 'wallet', 'profile', 'family'];

/** With `isLive` the quote refreshes by itself. Without it, the amounts on screen stay as seen. */
export function useRideQuote(draft, { isLive }) {
  const request = buildQuoteRequest(draft);
  return useQuery({
    queryKey: ['quotes', request],
    queryFn: () => fetchQuote(request),
    placeholderData: keepPreviousData,
    staleTime: isLive ? 0 : Infinity,
    refetchInterval: isLive && QUOTE_REFRESH_INTERVAL_MS,
  });
}

/** A mutation that resolves to a ride, paid or not. */
function useRidePaymentMutation(mutationFn) {
  const queryClient = useQueryClient();
  const { haptics } = useAdapters();
  return useMutation({
    mutationFn,
    onSuccess(ride) {
      if (ride.state === 'requested') haptics.notifyError();
      else haptics.notifySuccess();
      queryClient.setQueryData(getRideKey(ride.id), ride);
      PAYMENT_DOMAINS.forEach((domain) => queryClient.invalidateQueries({ queryKey: [domain] }));
    },
    onError: () => haptics.notifyError(),
    onSettled: () => queryClient.invalidateQueries({ queryKey: PENDING_BOOKING_KEY, exact: true }),
  });
}

export function useBookRide() {
  return useRidePaymentMutation(bookRide);
}

export function usePayForRide(rideId) {
  return useRidePaymentMutation((payer) => payForRide(rideId, payer));
}

/**
 * Returns the booking whose response never arrived, as `request` (null if there is none), and the
 * `lookup` query, whose data is the ride that the server created for it, or null.
 */
export function usePendingBooking() {
  const queryClient = useQueryClient();
  const { data: pendingBooking } = useQuery({
    queryKey: PENDING_BOOKING_KEY,
    queryFn: readPendingBooking,
    networkMode: 'always',
    staleTime: 0,
  });
  const idempotencyKey = pendingBooking?.key;
  const lookup = useQuery({
    queryKey: ['rides', 'byIdempotencyKey', idempotencyKey],
    queryFn: async () => (await fetchRides({ idempotencyKey })).items[0] ?? null,
    enabled: Boolean(idempotencyKey),
    staleTime: 0,
  });

  async function dismissBooking() {
    await clearPendingBooking();
    queryClient.setQueryData(PENDING_BOOKING_KEY, null);
  }

  return { request: pendingBooking?.payload ?? null, lookup, dismissBooking };
}

export function useInvitation(token) {
  return useQuery({
    queryKey: ['invitations', token],
    queryFn: () => fetchInvitation(token),
    staleTime: 0,
  });
}
