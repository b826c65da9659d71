import { apiClient } from './apiClient';

export const fetchDashboard = () => apiClient.get('/operator/dashboard');
