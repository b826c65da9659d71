import { useState } from 'react';
import { useBookRide, usePendingBooking, useRideQuote } from '../../../../hooks/booking';
import { useDraft } from '../../../../hooks/bookingDraft';
import { useOpenBookedRide } from '../../../../hooks/bookingNavigation';
import { useIsOnline } from '../../../../hooks/connectivity';
import { usePayerSelection } from '../../../../hooks/payerSelection';
import { isOutcomeUnknown } from '../../../../services/apiError';
import { buildBookingRequest, isSharedBooking } from '../../../../services/bookingRequests';

export function usePaymentConfirm(service) {
  const draft = useDraft();
  const isOnline = useIsOnline();
  const openBookedRide = useOpenBookedRide();
  const quoteQuery = useRideQuote(draft, { isLive: false });
  const booking = useBookRide();
  const pendingBooking = usePendingBooking();
  const option = quoteQuery.data?.options.find((candidate) => candidate.service === service);
  const amountCents = option?.price.private_total_cents;
  const payerSelection = usePayerSelection({ amountCents });
  // Consent is to an amount, so a changed price asks for it again.
  const [acceptedAmountCents, setAcceptedAmountCents] = useState(null);
  const [hasTriedBooking, setHasTriedBooking] = useState(false);

  const isShared = Boolean(option) && isSharedBooking(draft, option);
  const acceptsFallback = acceptedAmountCents === amountCents;
  const lacksConsent = isShared && !acceptsFallback;
  const isUnresolved = booking.isError && isOutcomeUnknown(booking.error);
  const isQuoteCurrent = quoteQuery.isSuccess && !quoteQuery.isFetching;

  function sendRequest(request) {
    booking.mutate(request, {
      onSuccess: openBookedRide,
      // A refusal means that the quote is out of date: price, vehicle or match.
      onError: (error) => isOutcomeUnknown(error) || quoteQuery.refetch(),
    });
  }

  function bookRide() {
    setHasTriedBooking(true);
    if (lacksConsent) return;
    const { payer } = payerSelection;
    sendRequest(buildBookingRequest({ draft, option, payer, acceptsFallback }));
  }

  return {
    quoteQuery,
    option,
    amountCents,
    payerSelection,
    booking,
    isShared,
    acceptsFallback,
    isUnresolved,
    isConsentMissing: hasTriedBooking && lacksConsent,
    // A booking from an earlier visit must be resolved before another is sent.
    hasEarlierBooking: booking.isIdle && pendingBooking.request !== null,
    isLocked: booking.isPending || isUnresolved,
    canBook: isOnline && isQuoteCurrent && option.available && payerSelection.payer !== null,
    canRetry: isOnline,
    toggleConsent: () => setAcceptedAmountCents(acceptsFallback ? null : amountCents),
    bookRide,
    // The identical request reuses its idempotency key.
    retryBooking: () => sendRequest(booking.variables),
  };
}
