import { api } from './apiClient';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @returns {Promise<Schemas['DriverTripsResponse']>} */
export function fetchDriverTrips() {
  return api.get('/driver/trips');
}

// These two take a client, because they also run in the background task, where `api` has none.

/**
 * @param {Schemas['DriverActionRequest']} body
 * @returns {Promise<Schemas['DriverActionResponse']>}
 */
export function sendDriverAction(client, rideId, body) {
  return client.post(`/driver/rides/${rideId}/actions`, body);
}

/**
 * @param {Schemas['PositionRequest']} body
 * @returns {Promise<Schemas['PositionResponse']>}
 */
export function sendPosition(client, vehicleId, body) {
  return client.post(`/vehicles/${vehicleId}/position`, body);
}
