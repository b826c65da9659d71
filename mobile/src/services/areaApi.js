import { api } from './apiClient';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @returns {Promise<Schemas['AreaResponse']>} */
export function fetchArea() {
  return api.get('/area');
}

/** @returns {Promise<Schemas['NearbyMeetingPoint'][]>} */
export function fetchNearbyMeetingPoints({ lat, lng }) {
  return api.get('/meeting-points', { params: { lat, lng } });
}

/** @returns {Promise<Schemas['PointResponse']>} */
export function describePoint({ lat, lng }) {
  return api.get('/locations/describe', { params: { lat, lng } });
}

/** @returns {Promise<Schemas['SearchResponse']>} */
export function searchLocations(searchText, signal) {
  return api.get('/locations/search', { params: { q: searchText }, signal });
}

/** @returns {Promise<Schemas['SearchResponse']>} */
export function geocodeAddress(address) {
  return api.post('/geocode', { address });
}
