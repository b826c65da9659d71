import { api } from './apiClient';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_RideSummary_']>} */
export function fetchRides({ period, riderId, idempotencyKey, cursor }) {
  return api.get('/rides', {
    params: { period, rider_id: riderId, idempotency_key: idempotencyKey, cursor },
  });
}

/** @returns {Promise<Schemas['RideDetail']>} */
export function fetchRide(rideId) {
  return api.get(`/rides/${rideId}`);
}
