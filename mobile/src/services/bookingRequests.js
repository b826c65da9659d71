// Converts the booking draft to request bodies.

const TRANSFER_SERVICES = ['airport', 'station'];

export const hasTransportNumber = (service) => TRANSFER_SERVICES.includes(service);

export function toLocationRequest({ lat, lng, label, meeting_point_id }) {
  return { lat, lng, label, meeting_point_id };
}

export function buildQuoteRequest(draft) {
  return {
    pickup: toLocationRequest(draft.pickup),
    dropoff: toLocationRequest(draft.dropoff),
    scheduled_at: draft.scheduledAt,
    passengers: draft.passengers,
    ski_count: draft.skiCount,
    shared: draft.isShared,
    rider_id: draft.child?.id ?? null,
    invitation_token: draft.invitationToken,
  };
}

/** True when the rider asked to share and the server allows it for `option`. */
export function isSharedBooking(draft, option) {
  return draft.isShared && option.sharing_unavailable_reason === null;
}

/** `option` is the quote option that the rider saw. */
export function buildBookingRequest({ draft, option, payer, acceptsFallback }) {
  const isShared = isSharedBooking(draft, option);
  const transportNumber = hasTransportNumber(option.service) ? draft.transportNumber.trim() : '';
  return {
    ...buildQuoteRequest(draft),
    shared: isShared,
    accepts_fallback: isShared && acceptsFallback,
    service: option.service,
    expected_total_cents: option.price.private_total_cents,
    expected_pickup_at: draft.scheduledAt === null ? option.pickup_at : null,
    payer,
    bag_count: draft.bagCount,
    child_seat_count: draft.childSeatCount,
    note: draft.note.trim(),
    transport_number: transportNumber || null,
  };
}
