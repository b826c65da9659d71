import { screen, within } from '@testing-library/react';
import { expect, test } from 'vitest';
import { createPage, createRefusal, failNetwork } from '../../test/fakeApi';
import { renderPage } from '../../test/render';
import PaymentsPage from './PaymentsPage';

const REFUND = 'POST /operator/payments/payment-1/refunds';
const PAYMENT = {
  id: 'payment-1',
  user_id: 'rider-1',
  customer_name: 'Camille Faure',
  purpose: 'ride',
  ride_id: 'ride-1',
  ride_reference: 'K7M4QD',
  source: 'card',
  card_last4: '4242',
  state: 'captured',
  amount_cents: 1400,
  captured_cents: 980,
  refunded_cents: 0,
  refundable_cents: 980,
  receipt_number: '2027-000001',
  has_failed_operation: false,
  created_at: '2027-01-14T08:00:00Z',
};
const OVERVIEW = {
  charged_today_cents: 0,
  held_cents: 0,
  outstanding_credit_cents: 0,
  failed_operation_count: 0,
};
const COMPANY = { name: 'Reinette', address: '', siret: '', vat_number: '', vat_rate_bp: 1000 };

function renderPayments(api) {
  return renderPage(<PaymentsPage />, {
    api: {
      'GET /operator/payments': createPage([PAYMENT]),
      'GET /operator/payments/overview': OVERVIEW,
      'GET /operator/company': COMPANY,
      ...api,
    },
  });
}

async function submitRefund(user, amount) {
  await user.click(await screen.findByRole('button', { name: 'Refund' }));
  const dialog = within(screen.getByRole('dialog'));
  await user.clear(dialog.getByLabelText('Amount'));
  await user.type(dialog.getByLabelText('Amount'), amount);
  await user.type(dialog.getByLabelText('Reason'), 'Late');
  await user.click(dialog.getByRole('button', { name: 'Refund' }));
  return dialog;
}

test('a paid ride shows the captured amount rather than the hold', async () => {
  renderPayments();

  expect((await screen.findByRole('row', { name: /Camille/ })).textContent).toContain('9.80');
});

test('sends a partial refund in cents', async () => {
  const { user, getRequests } = renderPayments({ [REFUND]: '' });

  await submitRefund(user, '4,50');

  await screen.findByText(/4.50.€ refunded/);
  expect(getRequests(REFUND)[0].body).toEqual({ amount_cents: 450, reason: 'Late' });
});

test('refuses a refund above the refundable amount', async () => {
  const { user, getRequests } = renderPayments();

  const dialog = await submitRefund(user, '9.81');

  expect((await dialog.findByRole('alert')).textContent).toMatch(/to 9.80/);
  expect(getRequests(REFUND)).toEqual([]);
});

test('a refund repeated after a network failure keeps its idempotency key', async () => {
  const { user, getRequests } = renderPayments({ [REFUND]: failNetwork });
  const dialog = await submitRefund(user, '5');
  await dialog.findByRole('alert');

  await user.click(dialog.getByRole('button', { name: 'Refund' }));

  await expect.poll(() => getRequests(REFUND)).toHaveLength(2);
  const [first, second] = getRequests(REFUND).map(({ headers }) => headers['Idempotency-Key']);
  expect(second).toBe(first);
});

test('shows a refused refund in the dialog', async () => {
  const { user } = renderPayments({ [REFUND]: createRefusal('credit_low', 'Not enough credit.') });

  const dialog = await submitRefund(user, '5');

  expect((await dialog.findByRole('alert')).textContent).toBe('Not enough credit.');
});

test('retries a call that the provider refused', async () => {
  const retryRoute = 'POST /operator/payments/payment-1/retry';
  const { user, getRequests } = renderPayments({
    'GET /operator/payments': createPage([{ ...PAYMENT, has_failed_operation: true }]),
    [retryRoute]: '',
  });

  await user.click(await screen.findByRole('button', { name: 'Retry' }));

  await expect.poll(() => getRequests(retryRoute)).toHaveLength(1);
});

test('saves the receipt details without the spaces of the SIRET', async () => {
  const { user, getRequests } = renderPayments({ 'PUT /operator/company': COMPANY });
  await screen.findByText(/Receipts do not show your address/);

  await user.click(screen.getByRole('button', { name: 'Receipt details' }));
  await user.type(screen.getByLabelText('Address'), 'Briançon');
  await user.type(screen.getByLabelText('SIRET'), '123 456 789 00012');
  await user.click(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText('Receipt details saved.');
  expect(getRequests('PUT /operator/company')[0].body).toEqual({
    ...COMPANY,
    address: 'Briançon',
    siret: '12345678900012',
  });
});
