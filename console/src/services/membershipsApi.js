import { apiClient } from './apiClient';

export const fetchMembershipOverview = () => apiClient.get('/operator/plans');
export const updatePlan = (code, plan) => apiClient.put(`/operator/plans/${code}`, plan);
export const fetchMembers = (params) => apiClient.get('/operator/memberships', { params });
export const markGiftSent = (membershipId) =>
  apiClient.post(`/operator/memberships/${membershipId}/gift`);
