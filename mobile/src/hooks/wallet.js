import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { PERSISTED } from '../services/queryClient';
import {
  fetchCreditEntries,
  fetchPaymentOptions,
  fetchWallet,
  readPendingTopUpCents,
  removeCard,
  saveCard,
  topUpCredit,
} from '../services/walletApi';
import { useAdapters } from './adapters';
import { usePagedQuery } from './pagination';

const MONEY_DOMAINS = ['wallet', 'membership', 'profile', 'family'];

/** A mutation that reloads balances afterwards, also after a failure, which may have applied. */
export function useMoneyMutation(mutationFn) {
  const queryClient = useQueryClient();
  const { haptics } = useAdapters();
  return useMutation({
    mutationFn,
    onSuccess: () => haptics.notifySuccess(),
    onError: () => haptics.notifyError(),
    onSettled() {
      MONEY_DOMAINS.forEach((domain) => queryClient.invalidateQueries({ queryKey: [domain] }));
    },
  });
}

export function usePaymentOptions() {
  return useQuery({ queryKey: ['wallet', 'options'], queryFn: fetchPaymentOptions });
}

export function useWallet(childId) {
  return useQuery({
    ...PERSISTED,
    queryKey: ['wallet', 'balance', childId ?? null],
    queryFn: () => fetchWallet(childId),
  });
}

export function useCreditEntries() {
  return usePagedQuery({ queryKey: ['wallet', 'entries'], fetchPage: fetchCreditEntries });
}

/** The amount of the top-up whose outcome was unknown when the screen opened, or null. */
export function usePendingTopUpCents(childId) {
  return useQuery({
    queryKey: ['pendingTopUp', childId ?? null],
    queryFn: () => readPendingTopUpCents(childId),
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
  }).data;
}

export const useTopUp = () => useMoneyMutation(topUpCredit);
export const useSaveCard = () => useMoneyMutation(saveCard);
export const useRemoveCard = () => useMoneyMutation(removeCard);
