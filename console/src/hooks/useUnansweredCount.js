import { useQuery } from '@tanstack/react-query';
import { apiClient } from '../services/apiClient';

/** Returns the number of support threads that await an answer, or undefined until it loads. */
export function useUnansweredCount() {
  const { data } = useQuery({
    queryKey: ['support', 'summary'],
    queryFn: () => apiClient.get('/operator/support/summary'),
  });
  return data?.unanswered_count;
}
