import { api } from './apiClient';
import { readPendingRequest, sendIdempotently } from './idempotency';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

const getTopUpScope = (childId) => `topUp:${childId ?? 'own'}`;

/** @returns {Promise<Schemas['PaymentOptionsResponse']>} */
export function fetchPaymentOptions() {
  return api.get('/payment-options');
}

/** @returns {Promise<Schemas['CardResponse']>} */
export function saveCard(cardToken) {
  return api.put('/me/card', { card_token: cardToken });
}

export function removeCard() {
  return api.delete('/me/card');
}

/** @returns {Promise<Schemas['WalletResponse']>} */
export function fetchWallet(childId) {
  return api.get('/wallet', { params: { child_id: childId } });
}

/** @returns {Promise<Schemas['Page_CreditEntryResponse_']>} */
export function fetchCreditEntries(cursor) {
  return api.get('/wallet/entries', { params: { cursor } });
}

/**
 * The idempotency key ignores `payer`, because a card token does not survive a restart.
 * @returns {Promise<Schemas['TopUpResponse']>}
 */
export function topUpCredit({ childId, amountCents, payer }) {
  const url = childId ? '/family/topups' : '/wallet/topups';
  return sendIdempotently(getTopUpScope(childId), { amountCents }, (config) =>
    api.post(url, { child_id: childId, amount_cents: amountCents, payer }, config),
  );
}

/** Resolves to the amount of the top-up whose outcome is unknown, or to null. */
export async function readPendingTopUpCents(childId) {
  const request = await readPendingRequest(getTopUpScope(childId));
  return request?.payload.amountCents ?? null;
}
