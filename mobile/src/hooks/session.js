import { useMutation } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { useSelector } from 'react-redux';
import {
  deleteAccount,
  revokeSession,
  sendSignInCode,
  verifySignInCode,
} from '../services/accountsApi';

export const SessionActionsContext = createContext(null);

export function useSession() {
  return useSelector((state) => state.session);
}

/** Returns `restoreSession()`, `startSession(token)` and `endSession()`. */
export function useSessionActions() {
  return useContext(SessionActionsContext);
}

export function useSendSignInCode() {
  return useMutation({ mutationFn: sendSignInCode });
}

export function useVerifySignInCode() {
  const { startSession } = useSessionActions();
  return useMutation({
    mutationFn: verifySignInCode,
    onSuccess: ({ token }) => startSession(token),
  });
}

/** Needs the server, because only revoking the session stops its push notifications. */
export function useSignOut() {
  const { endSession } = useSessionActions();
  return useMutation({ mutationFn: revokeSession, onSuccess: endSession });
}

export function useDeleteAccount({ onDeleted }) {
  const { endSession } = useSessionActions();
  return useMutation({ mutationFn: deleteAccount, onSuccess: () => endSession().then(onDeleted) });
}
