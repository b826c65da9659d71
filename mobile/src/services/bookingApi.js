import { api } from './apiClient';
import { clearPendingRequest, readPendingRequest, sendIdempotently } from './idempotency';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

const BOOKING_SCOPE = 'booking';

/**
 * @param {Schemas['QuoteRequest']} body
 * @returns {Promise<Schemas['QuoteResponse']>}
 */
export function fetchQuote(body) {
  return api.post('/quotes', body);
}

/**
 * Also resolves when the card is declined: the ride is then `requested`.
 * @param {Schemas['BookingRequest']} body
 * @returns {Promise<Schemas['RideDetail']>}
 */
export function bookRide(body) {
  return sendIdempotently(BOOKING_SCOPE, body, (config) => api.post('/rides', body, config));
}

/** Resolves to `{key, payload}` of the booking whose outcome is unknown, or to null. */
export function readPendingBooking() {
  return readPendingRequest(BOOKING_SCOPE);
}

export function clearPendingBooking() {
  return clearPendingRequest(BOOKING_SCOPE);
}

/**
 * @param {Schemas['Payer']} payer
 * @returns {Promise<Schemas['RideDetail']>}
 */
export function payForRide(rideId, payer) {
  return sendIdempotently(`ridePayment:${rideId}`, payer, (config) =>
    api.post(`/rides/${rideId}/payment`, { payer }, config),
  );
}

/** @returns {Promise<Schemas['InvitationResponse']>} */
export function fetchInvitation(token) {
  return api.get(`/invitations/${token}`);
}
