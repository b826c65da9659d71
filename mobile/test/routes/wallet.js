import { NEW_CARD, PAYMENT_ID, RECEIPT_BYTES, SAVED_CARD } from '../fixtures/money';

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

export function createState() {
  return {
    isCardPaymentAvailable: true,
    savedCard: SAVED_CARD,
    childWallet: { first_name: 'Léa', credit_cents: 0 },
    creditEntries: [],
    topUpsByKey: {},
  };
}

export const routes = {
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
};
