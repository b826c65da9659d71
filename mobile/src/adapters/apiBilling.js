import { fetchPlans, fetchUnredeemedPayment, payForPlan } from '../services/membershipsApi';

function convertToPurchase({ payment_id, plan, starts, ends }) {
  return { paymentId: payment_id, planCode: plan, startsAt: starts, endsAt: ends };
}

/** `Billing` through our own API. The server verifies a purchase before it writes a membership. */
export const apiBilling = {
  listPlans: fetchPlans,

  /** `plan` is an item of `listPlans`. */
  async purchase(plan, { payer, childId }) {
    const payment = await payForPlan({
      plan: plan.code,
      expected_price_cents: plan.price_cents,
      child_id: childId,
      payer,
    });
    return convertToPurchase(payment);
  },

  /** Resolves to the paid purchase that has no membership yet, or to null. */
  async restore({ childId } = {}) {
    const payment = await fetchUnredeemedPayment(childId);
    return payment && convertToPurchase(payment);
  },
};
