import { useMutation } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { useSelector } from 'react-redux';
import {
  deleteAccount,
  revokeSession,
  sendSignInCode,
  verifySignInCode,
} from '../services/accountsApi';
import { useAdapters } from './adapters';

export const SessionActionsContext = createContext(null);

export function useSession() {
  return useSelector((state) => state.session);
}

/** Returns the result of `createSessionActions`. */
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
    onSuccess: startSession,
  });
}

/** Needs the server, because only revoking the session stops its push notifications. */
export function useSignOut() {
  const { driverSync } = useAdapters();
  const { endSession } = useSessionActions();
  return useMutation({
    // Signing out discards a driver's queues, so they are sent first.
    mutationFn: () => driverSync.flush().then(revokeSession),
    onSuccess: endSession,
  });
}

export function useDeleteAccount({ onDeleted }) {
  const { endSession } = useSessionActions();
  return useMutation({ mutationFn: deleteAccount, onSuccess: () => endSession().then(onDeleted) });
}
