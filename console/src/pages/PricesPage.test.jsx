import { screen, within } from '@testing-library/react';
import { expect, test } from 'vitest';
import { failNetwork } from '../../test/fakeApi';
import { renderPage } from '../../test/render';
import PricesPage from './PricesPage';

const UPDATE_ROUTE = 'PUT /operator/service-types/airport';
const AIRPORT = {
  code: 'airport',
  base_price_cents: 3000,
  per_km_cents: 160,
  start_date: '2027-02-01',
  has_started: false,
  example: {
    distance_m: 120_000,
    standard_cents: 22_200,
    shared_cents: 15_540,
    member_cents: 15_540,
    member_shared_cents: 10_878,
  },
};

function renderPrices(api) {
  return renderPage(<PricesPage />, {
    api: { 'GET /operator/service-types': [AIRPORT], [UPDATE_ROUTE]: AIRPORT, ...api },
  });
}

async function submitField(user, label, text) {
  await user.click(await screen.findByRole('button', { name: 'Edit the Airport price' }));
  const dialog = within(screen.getByRole('dialog'));
  await user.clear(dialog.getByLabelText(label));
  if (text) await user.type(dialog.getByLabelText(label), text);
  await user.click(dialog.getByRole('button', { name: 'Save' }));
}

test('a deferred service shows its start date', async () => {
  renderPrices();

  expect(await screen.findByText('From 1 Feb 2027')).toBeTruthy();
});

test('example prices are those of the server', async () => {
  renderPrices();

  expect(await screen.findByText('108.78 €')).toBeTruthy();
});

test('a price with a decimal comma is sent in cents', async () => {
  const { user, getRequests } = renderPrices();

  await submitField(user, 'Per kilometre', '1,75');

  await screen.findByText('Airport price saved');
  expect(getRequests(UPDATE_ROUTE)[0].body).toEqual({
    base_price_cents: 3000,
    per_km_cents: 175,
    start_date: '2027-02-01',
  });
});

test('an empty start date opens the service', async () => {
  const { user, getRequests } = renderPrices();

  await submitField(user, 'Start date', '');

  await screen.findByText('Airport price saved');
  expect(getRequests(UPDATE_ROUTE)[0].body.start_date).toBeNull();
});

test('text that is not an amount is not sent', async () => {
  const { user, getRequests } = renderPrices();

  await submitField(user, 'Base price', 'free');

  await screen.findByText('Enter an amount, such as 12.50.');
  expect(getRequests(UPDATE_ROUTE)).toEqual([]);
});

test('a failed load offers Retry', async () => {
  renderPrices({ 'GET /operator/service-types': failNetwork });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeTruthy();
});
