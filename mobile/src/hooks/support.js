import { nanoid } from '@reduxjs/toolkit';
import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { PERSISTED } from '../services/queryClient';
import { fetchSupportMessages, sendSupportMessage } from '../services/supportApi';
import { usePagedQuery } from './pagination';
import { usePersistedState } from './persistedState';

const MESSAGES_KEY = ['support', 'messages'];
const SEND_KEY = ['support', 'send'];

export function useSupportMessages() {
  return usePagedQuery({ ...PERSISTED, queryKey: MESSAGES_KEY, fetchPage: fetchSupportMessages });
}

/**
 * The messages that the server has not confirmed, newest first. Each has the `status` sending or
 * failed, and stays on the phone until it is stored or discarded.
 */
export function useUnsentMessages() {
  const queryClient = useQueryClient();
  const [messages, setMessages] = usePersistedState('unsentSupportMessages', []);
  const sendingKeys = useMutationState({
    filters: { mutationKey: SEND_KEY, status: 'pending' },
    select: ({ state }) => state.variables.idempotency_key,
  });

  function discardMessage({ idempotency_key: key }) {
    setMessages((current) => current?.filter((message) => message.idempotency_key !== key));
  }

  const { mutate, error } = useMutation({
    mutationKey: SEND_KEY,
    // Sends one at a time, which keeps the order.
    scope: { id: 'support' },
    mutationFn: ({ idempotency_key, body, ride_id }) =>
      sendSupportMessage({ idempotency_key, body, ride_id }),
    async onSuccess(storedMessage) {
      await queryClient.invalidateQueries({ queryKey: MESSAGES_KEY });
      discardMessage(storedMessage);
    },
  });

  function sendMessage(fields) {
    const message = { ...fields, idempotency_key: nanoid() };
    mutate(message);
    setMessages((current) => [message, ...current]);
  }

  return {
    messages: messages.map((message) => ({
      ...message,
      status: sendingKeys.includes(message.idempotency_key) ? 'sending' : 'failed',
    })),
    error,
    sendMessage,
    retryMessage: (message) => mutate(message),
    discardMessage,
  };
}
