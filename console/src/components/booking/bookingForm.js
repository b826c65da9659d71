// The values of the caller booking form, and their conversion to requests.
import { parseDateTimeInput } from '../../utils/localTime';
import { yup } from '../../utils/validation';

export const COUNT_RANGES = {
  passengers: { min: 1, max: 16 },
  ski_count: { min: 0, max: 16 },
  bag_count: { min: 0, max: 16 },
  child_seat_count: { min: 0, max: 4 },
};
const DATE_TIME_PATTERN = /^20\d\d-\d\d-\d\dT\d\d:\d\d$/;

export const bookingSchema = yup.object({
  customer: yup.mixed().required('booking:selectResult'),
  pickup: yup.mixed().required('booking:selectResult'),
  dropoff: yup.mixed().required('booking:selectResult'),
  note: yup.string().trim().max(300),
  transport_number: yup.string().trim().max(20),
});

export function createDefaultValues(customer, localTime) {
  return {
    customer,
    pickup: null,
    dropoff: null,
    timing: 'now',
    localTime,
    passengers: '1',
    ski_count: '0',
    bag_count: '0',
    child_seat_count: '0',
    shared: false,
    note: '',
    transport_number: '',
  };
}

function toRideLocation({ kind, id, label, lat, lng }) {
  return { lat, lng, label, meeting_point_id: kind === 'meeting_point' ? id : null };
}

/** Returns null while `values` lack something that a quote needs. */
export function buildQuoteRequest(values) {
  const isScheduled = values.timing === 'later';
  if (!values.customer || !values.pickup || !values.dropoff) return null;
  if (isScheduled && !DATE_TIME_PATTERN.test(values.localTime)) return null;
  return {
    rider_id: values.customer.id,
    pickup: toRideLocation(values.pickup),
    dropoff: toRideLocation(values.dropoff),
    scheduled_at: isScheduled ? parseDateTimeInput(values.localTime) : null,
    passengers: Number(values.passengers),
    ski_count: Number(values.ski_count),
    shared: values.shared,
  };
}

export function needsTransportNumber(option) {
  return ['airport', 'station'].includes(option?.service);
}

export function buildBookingRequest(values, option, payerMethod) {
  const isShared = values.shared && !option.sharing_unavailable_reason;
  return {
    ...buildQuoteRequest(values),
    shared: isShared,
    accepts_fallback: isShared,
    service: option.service,
    expected_total_cents: option.price.private_total_cents,
    payer: { method: payerMethod },
    bag_count: Number(values.bag_count),
    child_seat_count: Number(values.child_seat_count),
    note: values.note,
    transport_number: (needsTransportNumber(option) && values.transport_number) || null,
  };
}
