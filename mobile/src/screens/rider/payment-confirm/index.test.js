import { act, fireEvent, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import {
  getLastBody,
  renderPaymentConfirm,
  renderRideOptions,
} from '../../../../test/bookingSteps';
import { findButton, pressButton } from '../../../../test/buttons';
import { buildProfile } from '../../../../test/fixtures/accounts';
import { buildQuote } from '../../../../test/fixtures/quotes';
import { buildPrice } from '../../../../test/fixtures/rides';
import { advanceTime, restartApp } from '../../../../test/renderApp';
import { navigationRef } from '../../../navigation/navigationRef';

const BOOK_BUTTON = /^Book ·/;

const listOpenRides = (server) => server.state.rides.filter((ride) => !ride.ended_at);
const listKeys = (server) =>
  server.getRequests('POST /rides').map(({ headers }) => headers['Idempotency-Key']);

async function renderSharedConfirm() {
  const price = buildPrice({ shared_discount_cents: 600, total_cents: 1400 });
  const app = await renderRideOptions({
    state: { quote: buildQuote({ options: { private: { price } } }) },
  });
  fireEvent(screen.getByRole('switch', { name: 'Share this ride' }), 'valueChange', true);
  await advanceTime(50);
  await pressButton(app.user, /^Continue ·/);
  return app;
}

/** Books while the response is lost. With `isApplied` false, the request is lost instead. */
async function renderTimedOutBooking({ isApplied = true } = {}) {
  const app = await renderPaymentConfirm();
  const timeout = new AxiosError('timeout', AxiosError.ECONNABORTED);
  if (isApplied) app.server.timeOutOnce('POST /rides');
  else app.server.overrideOnce('POST /rides', () => Promise.reject(timeout));
  await pressButton(app.user, BOOK_BUTTON);
  return app;
}

test('a paid booking opens Ride status directly above the tabs', async () => {
  const { user } = await renderPaymentConfirm();

  await pressButton(user, BOOK_BUTTON);

  expect(navigationRef.getRootState().routes.map(({ name }) => name)).toEqual([
    'Tabs',
    'RideStatus',
  ]);
});

test('a paid booking is confirmed with haptics', async () => {
  const { adapters, user } = await renderPaymentConfirm();

  await pressButton(user, BOOK_BUTTON);

  expect(adapters.haptics.notifySuccess).toHaveBeenCalledTimes(1);
});

test('a booking for now carries the pickup time that the rider saw', async () => {
  const { server, user } = await renderPaymentConfirm();

  await pressButton(user, BOOK_BUTTON);

  expect(getLastBody(server, 'POST /rides').expected_pickup_at).toBe('2027-01-14T09:12:00Z');
});

test('a shared booking is not sent without consent to the private price', async () => {
  const { server, user } = await renderSharedConfirm();

  await pressButton(user, BOOK_BUTTON);

  expect(screen.getByText('Tick this box to book a shared ride.')).toBeOnTheScreen();
  expect(server.getRequests('POST /rides')).toEqual([]);
});

test('a shared booking carries the consent and the private total', async () => {
  const { server, user } = await renderSharedConfirm();

  await user.press(screen.getByRole('checkbox'));
  await pressButton(user, BOOK_BUTTON);

  expect(getLastBody(server, 'POST /rides')).toMatchObject({
    shared: true,
    accepts_fallback: true,
    expected_total_cents: 2000,
  });
});

test('the price on screen does not change by itself', async () => {
  const { server } = await renderPaymentConfirm();
  const price = buildPrice({ total_cents: 2500, private_total_cents: 2500 });
  server.state.quote = buildQuote({ options: { private: { price } } });

  await advanceTime(60_000);

  expect(await findButton('Book · 20.00 €')).toBeEnabled();
});

test('price_changed shows the message and the new price', async () => {
  const { server, user } = await renderPaymentConfirm();
  const price = buildPrice({ total_cents: 2500, private_total_cents: 2500 });
  server.state.quote = buildQuote({ options: { private: { price } } });
  server.refuseOnce('POST /rides', 409, 'price_changed', 'The price has changed.');

  await pressButton(user, BOOK_BUTTON);

  expect(await findButton('Book · 25.00 €')).toBeEnabled();
  expect(screen.getByText('The price has changed.')).toBeOnTheScreen();
});

test('no_vehicle_available offers the alternative times', async () => {
  const { server, user } = await renderPaymentConfirm();
  server.state.quote = buildQuote({
    options: { private: { unavailable_reason: 'no_vehicle_available' } },
    alternative_times: ['2027-01-14T09:40:00Z'],
  });
  server.refuseOnce('POST /rides', 409, 'no_vehicle_available', 'No vehicle is free.');
  await pressButton(user, BOOK_BUTTON);

  server.state.quote = buildQuote();
  await pressButton(user, 'Today, 10:40');
  await pressButton(user, BOOK_BUTTON);

  expect(getLastBody(server, 'POST /rides').scheduled_at).toBe('2027-01-14T09:40:00Z');
});

test('a pickup time that slipped is shown before booking again', async () => {
  const { server, user } = await renderPaymentConfirm();
  server.state.quote = buildQuote({ options: { private: { pickup_at: '2027-01-14T09:45:00Z' } } });
  server.refuseOnce('POST /rides', 409, 'no_vehicle_available', 'No vehicle is free.');

  await pressButton(user, BOOK_BUTTON);

  expect(await screen.findByText(/Your pickup time is now 10:45/)).toBeOnTheScreen();
});

test('credit_low tells a child the shortfall and that the parent knows', async () => {
  const { server, user } = await renderPaymentConfirm({
    state: { profile: buildProfile({ role: 'child', credit_cents: 500 }) },
  });
  server.refuseOnce('POST /rides', 402, 'credit_low', 'Not enough credit: 15.00 € more is needed.');

  await pressButton(user, BOOK_BUTTON);

  expect(screen.getByText('Not enough credit: 15.00 € more is needed.')).toBeOnTheScreen();
  expect(screen.getByText('We have told your parent.')).toBeOnTheScreen();
});

test('a top-up by the parent replaces the low credit notice', async () => {
  const { server, user } = await renderPaymentConfirm({
    state: { profile: buildProfile({ role: 'child', credit_cents: 500 }) },
  });
  server.refuseOnce('POST /rides', 402, 'credit_low', 'Not enough credit: 15.00 € more is needed.');
  await pressButton(user, BOOK_BUTTON);

  server.state.profile = { ...server.state.profile, credit_cents: 2500 };
  await act(async () => server.publishEvent({ type: 'profile_changed' }));

  expect(await screen.findByText('You have enough credit now. You can book.')).toBeOnTheScreen();
});

test('Book is disabled offline', async () => {
  const { adapters } = await renderPaymentConfirm();

  await act(async () => adapters.connectivity.setOnline(false));

  expect(await findButton(BOOK_BUTTON)).toBeDisabled();
});

test('Retry after a timeout reuses the idempotency key', async () => {
  const { server, user } = await renderTimedOutBooking();

  await pressButton(user, 'Retry');

  const [firstKey] = listKeys(server);
  expect(listKeys(server)).toEqual([firstKey, firstKey]);
});

test('after a timeout and a restart, Home finds the ride that was booked', async () => {
  const { server } = await renderTimedOutBooking();

  const { user } = await restartApp({ server });
  await pressButton(user, 'View the ride');

  const [ride] = listOpenRides(server);
  expect(navigationRef.getCurrentRoute().params).toEqual({ rideId: ride.id });
});

test('after a lost request and a restart, Retry books once with the same key', async () => {
  const { server } = await renderTimedOutBooking({ isApplied: false });

  const { user } = await restartApp({ server });
  await pressButton(user, 'Retry');

  expect(listOpenRides(server)).toHaveLength(1);
  expect(new Set(listKeys(server)).size).toBe(1);
});

test('another booking waits until the unanswered one is resolved', async () => {
  const { server } = await renderTimedOutBooking();

  const { user } = await restartApp({ server });
  await pressButton(user, /^Book again/);
  await pressButton(user, /^Continue ·/);

  expect(await screen.findByText('Your booking went through')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: BOOK_BUTTON })).not.toBeOnTheScreen();
});

test('a booking that never arrived can be discarded', async () => {
  const { server } = await renderTimedOutBooking({ isApplied: false });

  const { user } = await restartApp({ server });
  await pressButton(user, 'Discard');

  expect(screen.queryByText('We could not confirm your booking')).not.toBeOnTheScreen();
});

test('an unanswered booking cannot be discarded offline', async () => {
  const { server } = await renderTimedOutBooking();

  await restartApp({ server, isOnline: false });

  expect(await findButton('Discard')).toBeDisabled();
});
