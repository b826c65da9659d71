/** Returns what was captured, or until then what was requested. */
export function getPaymentAmountCents(payment) {
  return payment.state === 'captured' ? payment.captured_cents : payment.amount_cents;
}
