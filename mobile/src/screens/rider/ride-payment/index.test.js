import { act, screen } from '@testing-library/react-native';
import { renderPaymentConfirm } from '../../../../test/bookingSteps';
import { pressButton } from '../../../../test/buttons';
import { advanceTime } from '../../../../test/renderApp';
import { navigationRef } from '../../../navigation/navigationRef';

const PAYMENT_ROUTE = 'POST /rides/{ride_id}/payment';

async function renderUnpaidBooking(paymentStatus) {
  const bookedRideFields = {
    state: 'requested',
    payment_status: paymentStatus,
    payment_due_at: '2027-01-14T09:10:00Z',
  };
  const app = await renderPaymentConfirm({ state: { bookedRideFields } });
  await pressButton(app.user, /^Book ·/);
  return { ...app, ride: app.server.state.rides.at(-1) };
}

test('a decline says until when the vehicle is kept', async () => {
  await renderUnpaidBooking('declined');

  expect(await screen.findByText(/We keep your vehicle until 10:10/)).toBeOnTheScreen();
});

test('paying again returns to Ride status', async () => {
  const { user } = await renderUnpaidBooking('declined');

  await pressButton(user, 'Pay 20.00 €');

  expect(navigationRef.getCurrentRoute().name).toBe('RideStatus');
});

test('a second decline is reported', async () => {
  const { server, ride, user } = await renderUnpaidBooking('declined');
  server.overrideOnce(PAYMENT_ROUTE, () => ride);

  await pressButton(user, 'Pay 20.00 €');

  expect(await screen.findByText('This payment was declined too')).toBeOnTheScreen();
});

test('a payment without an answer cannot be made again', async () => {
  await renderUnpaidBooking('pending');

  expect(await screen.findByText('We are checking your payment')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Pay \d/ })).not.toBeOnTheScreen();
});

test('a payment that is confirmed later returns to Ride status by itself', async () => {
  const { server, ride } = await renderUnpaidBooking('pending');

  Object.assign(ride, { state: 'confirmed', payment_status: 'paid', payment_due_at: null });
  await act(async () => server.publishEvent({ type: 'rides_changed' }));
  await advanceTime(50);

  expect(navigationRef.getCurrentRoute().name).toBe('RideStatus');
});
