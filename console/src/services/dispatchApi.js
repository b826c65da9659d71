import { apiClient } from './apiClient';

const SETTINGS_URL = '/operator/dispatch-settings';

export const fetchDispatchBoard = (params) => apiClient.get('/operator/dispatch', { params });
export const fetchTrip = (tripId) => apiClient.get(`/operator/trips/${encodeURIComponent(tripId)}`);
export const assignTrip = (tripId, assignment) =>
  apiClient.post(`/operator/trips/${tripId}/assign`, assignment);
export const unassignTrip = (tripId) => apiClient.post(`/operator/trips/${tripId}/unassign`);
export const fetchDispatchSettings = () => apiClient.get(SETTINGS_URL);
export const saveDispatchSettings = (settings) => apiClient.put(SETTINGS_URL, settings);
