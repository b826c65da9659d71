import { useQuery } from '@tanstack/react-query';
import { fetchCustomer, fetchCustomers } from '../services/customersApi';
import { usePaginatedQuery } from './usePaginatedQuery';

export function useCustomers(params) {
  return usePaginatedQuery({ queryKey: ['customers', 'list'], fetchPage: fetchCustomers, params });
}

export function useCustomer(customerId) {
  return useQuery({
    queryKey: ['customers', 'detail', customerId],
    queryFn: () => fetchCustomer(customerId),
    enabled: Boolean(customerId),
    // Booking and cancelling change the credit.
    meta: { domains: ['rides'] },
  });
}
