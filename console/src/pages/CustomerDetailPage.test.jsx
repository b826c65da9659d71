import { screen } from '@testing-library/react';
import { expect, test } from 'vitest';
import { createPage } from '../../test/fakeApi';
import { buildCustomer } from '../../test/fixtures';
import { renderPage } from '../../test/render';
import CustomerDetailPage from './CustomerDetailPage';

const UPDATE_ROUTE = 'PUT /operator/customers/customer-1';

function renderCustomer(overrides) {
  const customer = buildCustomer(overrides);
  return renderPage(<CustomerDetailPage />, {
    path: '/customers/:customerId',
    url: '/customers/customer-1',
    api: {
      'GET /operator/customers/customer-1': customer,
      'GET /operator/rides': createPage([]),
      [UPDATE_ROUTE]: customer,
    },
  });
}

test('an empty e-mail is saved as null', async () => {
  const { user, getRequests } = renderCustomer({ email: null });

  await user.click(await screen.findByText('Edit'));
  await user.click(screen.getByText('Save'));

  await screen.findByText('Camille Faure is saved.');
  expect(getRequests(UPDATE_ROUTE)[0].body.email).toBeNull();
});

test('a deleted account has no actions', async () => {
  renderCustomer({ name: '', deleted_at: '2027-01-10T09:00:00Z' });

  await screen.findByText('Deleted account');

  expect(screen.queryAllByRole('button')).toEqual([]);
});
