import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useAdapters } from './adapters';

const CURRENT_POINT_KEY = ['currentPoint'];

/**
 * Returns the user's `point`, or null; reading it never prompts for permission. The `locating`
 * mutation prompts, and resolves to the point, or to null when permission is denied.
 */
export function useCurrentPoint() {
  const { location } = useAdapters();
  const queryClient = useQueryClient();
  const { data: point = null } = useQuery({
    queryKey: CURRENT_POINT_KEY,
    queryFn: async () => ((await location.hasPermission()) ? location.getCurrentPoint() : null),
    networkMode: 'always',
    retry: false,
  });
  const locating = useMutation({
    mutationFn: async () =>
      (await location.requestPermission()) ? location.getCurrentPoint() : null,
    onSuccess: (locatedPoint) => queryClient.setQueryData(CURRENT_POINT_KEY, locatedPoint),
  });
  return { point, locating };
}
