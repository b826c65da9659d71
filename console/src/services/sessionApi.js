import { apiClient } from './apiClient';

export const sendCode = (email) => apiClient.post('/auth/code', { email });
export const verifyCode = (email, code) => apiClient.post('/auth/verify', { email, code });
export const revokeSession = () => apiClient.post('/auth/sign-out');
export const fetchProfile = () => apiClient.get('/me');
export const fetchClock = () => apiClient.get('/operator/clock');
