import { apiClient } from './apiClient';

export const fetchOperators = () => apiClient.get('/operator/staff');
export const createOperator = (details) => apiClient.post('/operator/staff', details);
export const setOperatorActive = (operatorId, isActive) =>
  apiClient.patch(`/operator/staff/${operatorId}`, { is_active: isActive });
export const fetchAuditEntries = (params) => apiClient.get('/operator/audit', { params });
