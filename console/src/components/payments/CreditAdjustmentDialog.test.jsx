import { screen } from '@testing-library/react';
import { expect, test } from 'vitest';
import { renderPage } from '../../../test/render';
import CreditAdjustmentDialog from './CreditAdjustmentDialog';

const ADJUST = 'POST /operator/credit-adjustments';
const CUSTOMER = { id: 'rider-1', name: 'Camille Faure', credit_cents: 3000 };

test.each([
  ['add', 2000],
  ['remove', -2000],
])('"%s" sends %i cents', async (direction, expectedCents) => {
  const { user, getRequests } = renderPage(
    <CreditAdjustmentDialog customer={CUSTOMER} onClose={() => {}} />,
    { api: { [ADJUST]: { credit_cents: 0 } } },
  );

  await user.selectOptions(await screen.findByLabelText('Change'), direction);
  await user.type(screen.getByLabelText('Amount'), '20');
  await user.type(screen.getByLabelText('Reason'), 'Cash');
  await user.click(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText(/Camille Faure now has/);
  expect(getRequests(ADJUST)[0].body).toEqual({
    user_id: CUSTOMER.id,
    amount_cents: expectedCents,
    reason: 'Cash',
  });
});
