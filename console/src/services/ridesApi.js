import { apiClient } from './apiClient';
import { postIdempotent } from './idempotency';

export const RIDES_EXPORT_URL = '/operator/rides/export';

export const fetchRides = (params) => apiClient.get('/operator/rides', { params });
export const fetchRide = (rideId) => apiClient.get(`/operator/rides/${rideId}`);
export const cancelRide = (rideId, reason) =>
  apiClient.post(`/operator/rides/${rideId}/cancel`, { reason });
export const completeRide = (rideId) => apiClient.post(`/operator/rides/${rideId}/complete`);
export const fetchQuote = (request) => apiClient.post('/operator/quotes', request);
export const bookRide = (request) => postIdempotent('/operator/rides', request);
export const getRideReceiptUrl = (rideId) => `/rides/${rideId}/receipt`;
export const payRide = (rideId, method) =>
  postIdempotent(`/operator/rides/${rideId}/payment`, { payer: { method } });
export const searchLocations = async (q) =>
  (await apiClient.get('/locations/search', { params: { q } })).results;
