import { apiClient } from './apiClient';
import { postIdempotent } from './idempotency';

export const PAYMENT_EXPORT_URL = '/operator/payments/export';

export const getPaymentReceiptUrl = (paymentId) => `/payments/${paymentId}/receipt`;

export const fetchPayments = (params) => apiClient.get('/operator/payments', { params });
export const fetchPaymentOverview = () => apiClient.get('/operator/payments/overview');
export const retryPayment = (paymentId) => apiClient.post(`/operator/payments/${paymentId}/retry`);
export const refundPayment = (paymentId, refund) =>
  postIdempotent(`/operator/payments/${paymentId}/refunds`, refund);
export const adjustCredit = (adjustment) =>
  postIdempotent('/operator/credit-adjustments', adjustment);

export const fetchCompany = () => apiClient.get('/operator/company');
export const updateCompany = (company) => apiClient.put('/operator/company', company);
