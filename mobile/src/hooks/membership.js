import { useQuery } from '@tanstack/react-query';
import { createMembership, fetchMembershipStatus } from '../services/membershipsApi';
import { PERSISTED } from '../services/queryClient';
import { useAdapters } from './adapters';
import { useMoneyMutation } from './wallet';

export function useMembershipStatus(childId) {
  return useQuery({
    ...PERSISTED,
    queryKey: ['membership', 'status', childId ?? null],
    queryFn: () => fetchMembershipStatus(childId),
  });
}

export function usePlans() {
  const { billing } = useAdapters();
  return useQuery({ queryKey: ['membership', 'plans'], queryFn: billing.listPlans });
}

async function redeemPurchase({ paymentId, planCode }, childId) {
  try {
    await createMembership({ payment_id: paymentId, plan: planCode, child_id: childId });
  } catch (error) {
    // The server's job has already turned this payment into a membership.
    if (error.code !== 'payment_already_used') throw error;
  }
}

/** A retry redeems the earlier payment, if that went through, rather than paying again. */
export function usePurchasePlan(childId) {
  const { billing } = useAdapters();
  return useMoneyMutation(async ({ plan, payer }) => {
    const purchase =
      (await billing.restore({ childId })) ?? (await billing.purchase(plan, { payer, childId }));
    await redeemPurchase(purchase, childId);
  });
}

/** Resolves to whether there was a purchase to restore. */
export function useRestorePurchase(childId) {
  const { billing } = useAdapters();
  return useMoneyMutation(async () => {
    const purchase = await billing.restore({ childId });
    if (purchase) await redeemPurchase(purchase, childId);
    return Boolean(purchase);
  });
}
