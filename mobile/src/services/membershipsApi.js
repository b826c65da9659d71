import { api } from './apiClient';
import { sendIdempotently } from './idempotency';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @returns {Promise<Schemas['PlanOffer'][]>} */
export function fetchPlans() {
  return api.get('/plans');
}

/** @returns {Promise<Schemas['MembershipStatus']>} */
export function fetchMembershipStatus(childId) {
  return api.get('/memberships', { params: { child_id: childId } });
}

/**
 * The idempotency key ignores `payer`, because a card token does not survive a restart.
 * @param {Schemas['PlanPaymentRequest']} body
 * @returns {Promise<Schemas['PlanPaymentResponse']>}
 */
export function payForPlan({ payer, ...order }) {
  return sendIdempotently(`planPayment:${order.child_id ?? 'own'}`, order, (config) =>
    api.post('/memberships/payments', { ...order, payer }, config),
  );
}

/** @returns {Promise<Schemas['PlanPaymentResponse'] | null>} */
export function fetchUnredeemedPayment(childId) {
  return api.get('/memberships/payments/unredeemed', { params: { child_id: childId } });
}

/**
 * @param {Schemas['MembershipRequest']} body
 * @returns {Promise<Schemas['MembershipResponse']>}
 */
export function createMembership(body) {
  return api.post('/memberships', body);
}
