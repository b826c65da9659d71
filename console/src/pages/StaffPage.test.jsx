import { screen, within } from '@testing-library/react';
import { expect, test } from 'vitest';
import { createRefusal, NOW, OPERATOR } from '../../test/fakeApi';
import { renderPage } from '../../test/render';
import StaffPage from './StaffPage';

const UPDATE_ROUTE = 'PATCH /operator/staff/operator-2';
const OPERATORS = [OPERATOR, { id: 'operator-2', name: 'Paul Martin' }].map((operator) => ({
  ...operator,
  is_active: true,
  created_at: NOW,
}));

const renderStaff = (api) =>
  renderPage(<StaffPage />, {
    api: { 'GET /operator/staff': OPERATORS, [UPDATE_ROUTE]: {}, ...api },
  });

test('the signed-in operator has no Deactivate button', async () => {
  renderStaff();

  const row = (await screen.findByText('You')).closest('tr');

  expect(within(row).queryByRole('button')).toBeNull();
});

test('deactivation is sent once, after its confirmation', async () => {
  const { user, getRequests } = renderStaff();
  await screen.findByText('You');

  await user.click(screen.getByText('Deactivate'));
  await user.click(within(screen.getByRole('dialog')).getByText('Deactivate'));

  await screen.findByText('Paul Martin no longer has access.');
  expect(getRequests(UPDATE_ROUTE).map(({ body }) => body)).toEqual([{ is_active: false }]);
});

test('an address in use is reported in the dialog', async () => {
  const { user } = renderStaff({
    'POST /operator/staff': createRefusal('email_in_use', 'Address in use.'),
  });

  await user.click(await screen.findByText('Add an operator'));
  await user.type(screen.getByLabelText('Name'), 'Odile');
  await user.type(screen.getByLabelText('Phone'), '0639981234');
  await user.type(screen.getByLabelText('E-mail'), 'o@example.com{Enter}');

  expect((await screen.findByRole('alert')).textContent).toBe('Address in use.');
});
