import { FakeCardForm } from '../FakeCardForm';
import { createFakeBilling } from '../fakeBilling';

export { PaymentSection as MoneyDebugSection } from '../debug-panel/PaymentSection';

export function createMoneyFakes() {
  return { billing: createFakeBilling(), CardForm: FakeCardForm };
}
