import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router-dom';
import { useAction } from '../../hooks/useAction';
import { useCustomer } from '../../hooks/useCustomers';
import { useServerTime } from '../../hooks/useServerTime';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { bookRide, fetchQuote } from '../../services/ridesApi';
import { toDateTimeInput } from '../../utils/localTime';
import {
  bookingSchema,
  buildBookingRequest,
  buildQuoteRequest,
  createDefaultValues,
} from './bookingForm';

const HOUR_MS = 3_600_000;

/** Returns the option of `service` if it is available, otherwise the cheapest available one. */
function selectOption(quote, service) {
  const options = quote?.options.filter((option) => option.available) ?? [];
  const [cheapest] = options.toSorted(
    (first, second) => first.price.total_cents - second.price.total_cents,
  );
  return options.find((option) => option.service === service) ?? cheapest;
}

function listPayerMethods(customer, amountCents) {
  return [
    customer?.credit_cents >= amountCents && 'credit',
    customer?.saved_card && 'saved_card',
  ].filter(Boolean);
}

export function useCallerBooking(initialCustomer) {
  const { t } = useTranslation('booking');
  const navigate = useNavigate();
  const nextHour = new Date(Math.ceil(useServerTime() / HOUR_MS + 0.5) * HOUR_MS);
  const form = useValidatedForm(
    bookingSchema,
    createDefaultValues(initialCustomer, toDateTimeInput(nextHour)),
  );
  const values = useWatch({ control: form.control });
  const [service, setService] = useState(null);
  const [preferredMethod, setPayerMethod] = useState(null);

  const customer = useCustomer(values.customer?.id);
  const quoteRequest = buildQuoteRequest(values);
  const quote = useQuery({
    queryKey: ['quote', quoteRequest],
    queryFn: () => fetchQuote(quoteRequest),
    enabled: quoteRequest !== null,
    gcTime: 0,
  });
  const option = selectOption(quote.data, service);
  const payerMethods = listPayerMethods(customer.data, option?.price.private_total_cents);
  const payerMethod = payerMethods.includes(preferredMethod) ? preferredMethod : payerMethods[0];

  const booking = useAction(bookRide, {
    successMessage: (ride) =>
      ride.state === 'requested'
        ? t('awaitingPayment', { reference: ride.reference })
        : t('success', { reference: ride.reference }),
  });

  // The ride may exist and have changed the credit and the quote. Only the identical request has
  // the same idempotency key, so it is the only one that cannot book twice.
  const isOutcomeUnknown = booking.isError && !booking.error.isRefusal;

  async function submitBooking(validValues) {
    const request = isOutcomeUnknown
      ? booking.variables
      : buildBookingRequest(validValues, option, payerMethod);
    const ride = await booking.mutateAsync(request);
    navigate(`/rides/${ride.id}`);
  }

  function selectTime(instant) {
    form.setValue('timing', 'later');
    form.setValue('localTime', toDateTimeInput(instant));
  }

  return {
    form,
    values,
    customer,
    quote,
    hasQuoteRequest: quoteRequest !== null,
    option,
    payerMethods,
    payerMethod,
    isOutcomeUnknown,
    canSubmit: isOutcomeUnknown || Boolean(option && payerMethod),
    setService,
    setPayerMethod,
    selectTime,
    submitBooking,
  };
}
