import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { fetchProfile, updateProfile } from '../services/accountsApi';
import { PERSISTED } from '../services/queryClient';
import { useSession } from './session';

const PROFILE_KEY = ['profile'];

export function useProfileQuery() {
  const isSignedIn = useSession().status === 'signedIn';
  return useQuery({
    ...PERSISTED,
    queryKey: PROFILE_KEY,
    queryFn: fetchProfile,
    enabled: isSignedIn,
  });
}

/** Returns the profile, which has loaded before any signed-in screen mounts. */
export function useProfile() {
  return useProfileQuery().data;
}

export function useUpdateProfile() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: updateProfile,
    onSuccess: (profile) => queryClient.setQueryData(PROFILE_KEY, profile),
  });
}
