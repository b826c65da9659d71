import { apiBilling } from '../apiBilling';

export function createMoneyAdapters() {
  // `CardForm` comes from a payment provider's SDK; see docs/payments.md.
  return { billing: apiBilling, CardForm: null };
}
