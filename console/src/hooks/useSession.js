import { useMutation, useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { fetchProfile, revokeSession } from '../services/sessionApi';
import { getToken, setToken, subscribeToToken } from '../services/tokenStore';

export function useToken() {
  return useSyncExternalStore(subscribeToToken, getToken);
}

export function useProfile() {
  return useQuery({ queryKey: ['profile'], queryFn: fetchProfile, staleTime: Infinity });
}

/** Removes the token even if the server is unreachable. */
export function useSignOut() {
  return useMutation({ mutationFn: revokeSession, onSettled: () => setToken(null) });
}
