export const NEW_CARD_PAYER = { method: 'new_card', card_token: 'fake_visa_4242_1230' };

export function saveCard(user, cardToken = NEW_CARD_PAYER.card_token) {
  return user.put('/me/card', { card_token: cardToken });
}

/** Tops up the credit of `user`, or of their child `childId`. */
export function topUp(user, amountCents, childId) {
  return user.post(childId ? '/family/topups' : '/wallet/topups', {
    child_id: childId,
    amount_cents: amountCents,
    payer: NEW_CARD_PAYER,
  });
}

/** Buys the plan `code` by card, for `user` or their child `childId`. */
export async function buyPlan(user, code = 'month', childId) {
  const plan = (await user.get('/plans')).find((offer) => offer.code === code);
  const order = { plan: code, child_id: childId };
  const { payment_id } = await user.post('/memberships/payments', {
    ...order,
    expected_price_cents: plan.price_cents,
    payer: NEW_CARD_PAYER,
  });
  return user.post('/memberships', { ...order, payment_id });
}

/** `mode`: approve, decline, timeout or hang. */
export function setPaymentMode(server, mode) {
  return server.put('/dev/payments', { mode });
}

/** Enters one of the fake card form's cards in the `PayerPicker` on screen. */
export async function enterNewCard(page, cardTitle = 'Test Visa') {
  await page.getByRole('radio', { name: /New card/ }).click();
  await page.getByRole('button', { name: cardTitle }).click();
}
