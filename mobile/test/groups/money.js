import { apiBilling } from '../../src/adapters/apiBilling';
import { TestCardForm } from '../fakes/TestCardForm';
import {
  NEW_CARD,
  PAYMENT_ID,
  PLANS,
  SAVED_CARD,
  buildMembership,
  buildMembershipStatus,
} from '../fixtures/money';
import { RECEIPT_BYTES } from './ride';

export function createMoneyAdapters() {
  return { billing: apiBilling, CardForm: TestCardForm };
}

export function createMoneyState() {
  return {
    isCardPaymentAvailable: true,
    savedCard: SAVED_CARD,
    childWallet: { first_name: 'Léa', credit_cents: 0 },
    creditEntries: [],
    topUpsByKey: {},
    plans: PLANS,
    membershipStatus: buildMembershipStatus(),
    unredeemedPayment: null,
  };
}

function getWalletOwner(state, childId) {
  return childId ? state.childWallet : state.profile;
}

function topUpCredit({ state, body, headers }) {
  const key = headers['Idempotency-Key'];
  if (!state.topUpsByKey[key]) {
    const owner = getWalletOwner(state, body.child_id);
    owner.credit_cents += body.amount_cents;
    state.topUpsByKey[key] = {
      payment_id: PAYMENT_ID,
      amount_cents: body.amount_cents,
      credit_cents: owner.credit_cents,
    };
  }
  return state.topUpsByKey[key];
}

export const moneyRoutes = {
  'GET /payment-options': ({ state }) => ({
    is_card_payment_available: state.isCardPaymentAvailable && state.profile.role !== 'child',
    saved_card: state.savedCard,
    credit_cents: state.profile.credit_cents,
  }),
  'PUT /me/card': ({ state }) => {
    state.savedCard = { brand: NEW_CARD.brand, last4: NEW_CARD.last4, exp: '06/29' };
    return state.savedCard;
  },
  'DELETE /me/card': ({ state }) => {
    state.savedCard = null;
  },
  'GET /wallet': ({ state, query }) => {
    const { first_name, credit_cents } = getWalletOwner(state, query.child_id);
    return { first_name, credit_cents, min_topup_cents: 500, max_topup_cents: 50_000 };
  },
  'GET /wallet/entries': ({ state }) => ({ items: state.creditEntries, next_cursor: null }),
  'POST /wallet/topups': topUpCredit,
  'POST /family/topups': topUpCredit,
  'GET /payments/{payment_id}/receipt': () => RECEIPT_BYTES,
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
