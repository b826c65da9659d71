import { api } from './apiClient';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @returns {Promise<Schemas['UserLocationsResponse']>} */
export function fetchUserLocations() {
  return api.get('/me/locations');
}

/** @param {Schemas['SavedLocationRequest']} body */
export function saveLocation(body) {
  return api.post('/me/locations', body);
}

export function deleteSavedLocation(locationId) {
  return api.delete(`/me/locations/${locationId}`);
}
