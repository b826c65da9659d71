import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { LOCAL_DOMAIN, PERSISTED } from '../services/queryClient';

/** Like `useState`, but the value survives a restart. Sign-out clears it with the query cache. */
export function usePersistedState(name, initialValue) {
  const queryClient = useQueryClient();
  const queryKey = [LOCAL_DOMAIN, name];
  const { data } = useQuery({
    ...PERSISTED,
    queryKey,
    queryFn: skipToken,
    initialData: initialValue,
  });
  return [data, (update) => queryClient.setQueryData(queryKey, update)];
}
