import { useMarkReadWhenVisible, useSupportUnreadCount } from '../../../../hooks/inbox';
import { useSupportMessages, useUnsentMessages } from '../../../../hooks/support';

/** `messages` holds the unsent messages and then the stored ones, newest first. */
export function useSupportThread() {
  const query = useSupportMessages();
  const unsent = useUnsentMessages();
  const unreadCount = useSupportUnreadCount();
  useMarkReadWhenVisible(query.isSuccess ? unreadCount : 0, 'support_replied');

  const storedMessages = query.data ?? [];
  const storedKeys = new Set(storedMessages.map((message) => message.idempotency_key));
  // A message whose response was lost is in both lists.
  const unsentMessages = unsent.messages.filter(
    (message) => !storedKeys.has(message.idempotency_key),
  );

  return {
    ...unsent,
    query,
    messages: [...unsentMessages, ...storedMessages],
    error: unsentMessages.length > 0 ? unsent.error : null,
  };
}
