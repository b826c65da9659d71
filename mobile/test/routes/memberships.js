import { PAYMENT_ID, PLANS, buildMembership, buildMembershipStatus } from '../fixtures/money';

export function createState() {
  return {
    plans: PLANS,
    membershipStatus: buildMembershipStatus(),
    unredeemedPayment: null,
  };
}

export const routes = {
  'GET /plans': ({ state }) => state.plans,
  'GET /memberships': ({ state }) => state.membershipStatus,
  'GET /memberships/payments/unredeemed': ({ state }) => state.unredeemedPayment,
  'POST /memberships/payments': ({ state, body }) => {
    const { starts, ends } = state.plans.find((plan) => plan.code === body.plan);
    state.unredeemedPayment = { payment_id: PAYMENT_ID, plan: body.plan, starts, ends };
    return state.unredeemedPayment;
  },
  'POST /memberships': ({ state }) => {
    const active = buildMembership(state.unredeemedPayment);
    state.unredeemedPayment = null;
    state.membershipStatus = buildMembershipStatus({ active, gift_status: 'pending' });
    return active;
  },
};
