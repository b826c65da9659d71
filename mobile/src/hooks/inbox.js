import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  fetchNotifications,
  fetchUnreadCounts,
  markNotificationsRead,
} from '../services/notificationsApi';
import { PERSISTED } from '../services/queryClient';
import { useIsInForeground } from './appFocus';
import { useIsOnline } from './connectivity';
import { usePagedQuery } from './pagination';

export function useNotifications() {
  return usePagedQuery({
    ...PERSISTED,
    queryKey: ['inbox', 'list'],
    fetchPage: fetchNotifications,
  });
}

function useUnreadCounts() {
  return useQuery({ queryKey: ['inbox', 'unread'], queryFn: fetchUnreadCounts }).data;
}

export function useUnreadCount() {
  return useUnreadCounts()?.unread_count ?? 0;
}

export function useSupportUnreadCount() {
  return useUnreadCounts()?.support_unread_count ?? 0;
}

/**
 * Marks the notifications of `kind` (default: all) as read while the user can see the screen.
 * `unreadCount` is the number of unread ones that the screen shows.
 */
export function useMarkReadWhenVisible(unreadCount, kind) {
  const queryClient = useQueryClient();
  const isScreenFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const canMarkRead = useIsOnline() && isScreenFocused && isInForeground;
  const { mutate } = useMutation({
    mutationFn: markNotificationsRead,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['inbox'] }),
  });
  useEffect(() => {
    if (canMarkRead && unreadCount > 0) mutate({ kind });
  }, [canMarkRead, kind, mutate, unreadCount]);
}
