import { api } from './apiClient';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @returns {Promise<Schemas['RidePositionResponse']>} */
export function fetchRidePosition(rideId) {
  return api.get(`/rides/${rideId}/position`);
}

/**
 * @param {Schemas['CancellationRequest']} body
 * @returns {Promise<Schemas['RideDetail']>}
 */
export function cancelRide(rideId, body) {
  return api.post(`/rides/${rideId}/cancel`, body);
}

/** @returns {Promise<Schemas['InvitationLinkResponse']>} */
export function createInvitation(rideId) {
  return api.post(`/rides/${rideId}/invitation`);
}
