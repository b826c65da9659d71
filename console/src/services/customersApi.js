import { apiClient } from './apiClient';

export const fetchCustomers = (params) => apiClient.get('/operator/customers', { params });
export const fetchCustomer = (customerId) => apiClient.get(`/operator/customers/${customerId}`);
export const createCustomer = (details) => apiClient.post('/operator/customers', details);
export const updateCustomer = (customerId, details) =>
  apiClient.put(`/operator/customers/${customerId}`, details);
