import { useQuery } from '@tanstack/react-query';
import { apiClient } from '../services/apiClient';

export function useArea() {
  return useQuery({
    queryKey: ['area'],
    queryFn: () => apiClient.get('/area'),
    staleTime: Infinity,
  });
}
