import { screen, waitFor } from '@testing-library/react';
import { expect, test, vi } from 'vitest';
import { createRefusal, failNetwork } from '../../../test/fakeApi';
import { buildCustomer, buildPrice } from '../../../test/fixtures';
import { renderPage } from '../../../test/render';
import CallerBookingDialog from './CallerBookingDialog';

const BOOK_ROUTE = 'POST /operator/rides';
const QUOTE_ROUTE = 'POST /operator/quotes';

function buildOption(service, totalCents, overrides) {
  return {
    service,
    available: true,
    pickup_at: '2027-01-14T09:15:00Z',
    price: buildPrice(totalCents),
    matching_ride_count: 0,
    ...overrides,
  };
}

function buildQuote(options, alternativeTimes = []) {
  return { distance_m: 7300, duration_s: 900, options, alternative_times: alternativeTimes };
}

/** Renders the dialog for a known caller, and selects both ends of the ride. */
async function enterRide({ customer = buildCustomer(), api } = {}) {
  const view = renderPage(<CallerBookingDialog initialCustomer={customer} onClose={() => {}} />, {
    api: {
      'GET /operator/customers/customer-1': customer,
      'GET /locations/search': ({ params }) => ({
        results: [
          { kind: 'meeting_point', id: params.q, label: `${params.q} stop`, lat: 44.9, lng: 6.6 },
        ],
      }),
      [QUOTE_ROUTE]: buildQuote([buildOption('private', 2000), buildOption('night', 1500)]),
      [BOOK_ROUTE]: { id: 'ride-1', reference: 'K7M2QX', state: 'confirmed' },
      ...api,
    },
  });
  for (const [label, text] of [
    ['From', 'Prorel'],
    ['To', 'Villeneuve'],
  ]) {
    await view.user.click(await screen.findByLabelText(label));
    await view.user.paste(text);
    await view.user.click(await screen.findByText(`${text} stop`));
  }
  return view;
}

async function clickBook(user) {
  const button = await screen.findByText(/^Book · /);
  await waitFor(() => expect(button.disabled).toBe(false));
  await user.click(button);
}

test('the cheapest service is booked from credit at the quoted price', async () => {
  const { user, getRequests } = await enterRide();

  await clickBook(user);

  await screen.findByText('Ride K7M2QX is booked.');
  expect(getRequests(BOOK_ROUTE)[0].body).toMatchObject({
    rider_id: 'customer-1',
    pickup: { meeting_point_id: 'Prorel' },
    scheduled_at: null,
    service: 'night',
    expected_total_cents: 1500,
    payer: { method: 'credit' },
  });
});

test('the saved card pays when the credit is too low', async () => {
  const { user, getRequests } = await enterRide({
    customer: buildCustomer({ credit_cents: 100, saved_card: { last4: '4242' } }),
  });

  await clickBook(user);

  await screen.findByText('Ride K7M2QX is booked.');
  expect(getRequests(BOOK_ROUTE)[0].body.payer).toEqual({ method: 'saved_card' });
});

test('without a way to pay, the shortfall is shown and booking is disabled', async () => {
  await enterRide({ customer: buildCustomer({ credit_cents: 100 }) });

  await screen.findByText(/needs 14\.00\s€ more credit/);

  expect(screen.getByText(/^Book · /).disabled).toBe(true);
});

test('an alternative time is quoted when it is selected', async () => {
  const busyOption = buildOption('private', 2000, {
    available: false,
    unavailable_reason: 'no_vehicle_available',
  });
  const { user, getRequests } = await enterRide({
    api: { [QUOTE_ROUTE]: buildQuote([busyOption], ['2027-01-14T11:40:00Z']) },
  });

  await user.click(await screen.findByText('14 Jan 2027, 12:40'));

  await waitFor(() =>
    expect(getRequests(QUOTE_ROUTE).at(-1).body.scheduled_at).toBe('2027-01-14T11:40:00.000Z'),
  );
});

test('a changed price is shown after its refusal', async () => {
  const getQuote = vi
    .fn(() => buildQuote([buildOption('private', 2200)]))
    .mockReturnValueOnce(buildQuote([buildOption('private', 2000)]));
  const { user } = await enterRide({
    api: {
      [QUOTE_ROUTE]: getQuote,
      [BOOK_ROUTE]: createRefusal('price_changed', 'The price has changed.'),
    },
  });

  await clickBook(user);

  expect(await screen.findByText(/^Book · 22\.00/)).toBeTruthy();
});

test('Retry after a lost response repeats the request, although the credit has changed', async () => {
  const customer = buildCustomer({ saved_card: { last4: '4242' } });
  const book = vi
    .fn(() => ({ id: 'ride-1', reference: 'K7M2QX' }))
    .mockImplementationOnce(failNetwork);
  const getCustomer = () =>
    book.mock.calls.length > 0 ? { ...customer, credit_cents: 0 } : customer;
  const { user, getRequests } = await enterRide({
    api: { [BOOK_ROUTE]: book, 'GET /operator/customers/customer-1': getCustomer },
  });
  await clickBook(user);
  await screen.findByText(/^0\.00/);

  await user.click(screen.getByText('Retry'));

  await screen.findByText('Ride K7M2QX is booked.');
  const [firstKey, secondKey] = getRequests(BOOK_ROUTE).map(
    ({ headers }) => headers['Idempotency-Key'],
  );
  expect(secondKey).toBe(firstKey);
});
