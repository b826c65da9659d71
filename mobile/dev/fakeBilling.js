import { apiBilling } from '../src/adapters/apiBilling';
import { ApiError } from '../src/services/apiError';
import { DECLINED_CARD_TOKEN } from './FakeCardForm';

export const BILLING_MODES = ['approve', 'decline', 'timeout'];

const DECLINED_PAYER = { method: 'new_card', card_token: DECLINED_CARD_TOKEN };

/** A `Billing` with a selectable outcome. It pays through the API, which verifies each payment. */
export function createFakeBilling() {
  let mode = 'approve';
  return {
    ...apiBilling,
    getMode: () => mode,
    setMode(nextMode) {
      mode = nextMode;
    },
    async purchase(plan, options) {
      const payer = mode === 'decline' ? DECLINED_PAYER : options.payer;
      const purchase = await apiBilling.purchase(plan, { ...options, payer });
      // The payment went through and its response is lost, which leaves a purchase to restore.
      if (mode === 'timeout') throw new ApiError({ code: 'timeout' });
      return purchase;
    },
  };
}
