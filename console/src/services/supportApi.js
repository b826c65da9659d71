import { apiClient } from './apiClient';

const THREADS_URL = '/operator/support/threads';

export const fetchSupportSummary = () => apiClient.get('/operator/support/summary');
export const fetchThreads = (params) => apiClient.get(THREADS_URL, { params });
export const fetchThread = (userId) => apiClient.get(`${THREADS_URL}/${userId}`);
export const fetchMessages = (userId, params) =>
  apiClient.get(`${THREADS_URL}/${userId}/messages`, { params });
export const sendReply = (userId, reply) =>
  apiClient.post(`${THREADS_URL}/${userId}/messages`, reply);
export const resolveThread = (userId) => apiClient.post(`${THREADS_URL}/${userId}/resolve`);
