import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { registerPushToken, unregisterPushToken } from '../services/notificationsApi';
import { useAdapters } from './adapters';

const PERMISSION_KEY = ['push', 'permission'];
const TOKEN_KEY = ['push', 'token'];

/** Rereads the permission when the app returns to the foreground, from Settings for example. */
export function usePushPermission() {
  const { push } = useAdapters();
  return useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => push.getPermission(),
    networkMode: 'always',
    staleTime: 0,
  }).data;
}

export function useRequestPushPermission() {
  const { push } = useAdapters();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => push.requestPermission(),
    onSuccess: (permission) => queryClient.setQueryData(PERMISSION_KEY, permission),
  });
}

/** Returns the token, null without the permission, or undefined while either is unknown. */
function usePushToken() {
  const { push } = useAdapters();
  const queryClient = useQueryClient();
  const permission = usePushPermission();
  const { data: token } = useQuery({
    queryKey: TOKEN_KEY,
    queryFn: () => push.getToken(),
    enabled: permission === 'granted',
    staleTime: Infinity,
  });
  useEffect(
    () => push.subscribeToTokens((newToken) => queryClient.setQueryData(TOKEN_KEY, newToken)),
    [push, queryClient],
  );
  if (permission === undefined) return undefined;
  return permission === 'granted' ? token : null;
}

/** Keeps the server's token for this session equal to the phone's. */
export function usePushRegistration() {
  const token = usePushToken();
  // A query rather than a mutation, so that a failure is retried on reconnection and on focus.
  useQuery({
    queryKey: ['push', 'registration', token],
    async queryFn() {
      await (token ? registerPushToken(token) : unregisterPushToken());
      return token;
    },
    enabled: token !== undefined,
    staleTime: Infinity,
    gcTime: 0,
  });
}
