import { apiClient } from './apiClient';

export const fetchServiceTypes = () => apiClient.get('/operator/service-types');
export const updateServiceType = (code, tariff) =>
  apiClient.put(`/operator/service-types/${code}`, tariff);

export const fetchCalendar = () => apiClient.get('/operator/calendar');
export const createCalendarEntry = (entry) => apiClient.post('/operator/calendar', entry);
export const updateCalendarEntry = (entryId, entry) =>
  apiClient.put(`/operator/calendar/${entryId}`, entry);
export const deleteCalendarEntry = (entryId) => apiClient.delete(`/operator/calendar/${entryId}`);
export const addOfficialHolidays = () => apiClient.post('/operator/calendar/official-holidays');
