import { screen } from '@testing-library/react-native';
import { getLastBody } from '../../../../test/bookingSteps';
import { findButton, pressButton } from '../../../../test/buttons';
import { BRIANCON_STATION, CHANTEMERLE } from '../../../../test/fixtures/area';
import { buildPastRide, buildRide } from '../../../../test/fixtures/rides';
import { renderApp, restartApp } from '../../../../test/renderApp';
import { navigationRef } from '../../../navigation/navigationRef';

const ROUTE = ['Tabs', { screen: 'MyRides' }];

const renderRides = (...rides) => renderApp({ state: { rides }, route: ROUTE });

async function renderPastRide(overrides) {
  const app = await renderRides(buildPastRide(overrides));
  await app.user.press(screen.getByRole('radio', { name: 'Past' }));
  return app;
}

test('a new rider sees the empty state', async () => {
  await renderRides();

  expect(await screen.findByText('No rides yet — book your first transfer.')).toBeOnTheScreen();
});

test('a rider with only past rides is not told to book a first one', async () => {
  await renderRides(buildPastRide());

  expect(await screen.findByText('No upcoming rides')).toBeOnTheScreen();
});

test('a ride opens its status', async () => {
  const ride = buildRide({ passengers: 3, ski_count: 3 });
  const { user } = await renderRides(ride);

  await user.press(await screen.findByText('Private · 3 passengers, 3 skis'));

  expect(navigationRef.getCurrentRoute().params).toEqual({ rideId: ride.id });
});

test('a shared ride without a partner shows both prices', async () => {
  await renderRides(
    buildRide({ sharing_status: 'searching', price_cents: 1400, price_if_shared_cents: 980 }),
  );

  expect(await screen.findByText('9.80 € if shared, 14.00 € otherwise')).toBeOnTheScreen();
});

test('a cancelled ride shows its fee instead of its price', async () => {
  await renderPastRide({ state: 'cancelled', fee_cents: 1000 });

  expect(await screen.findByText('10.00 € fee')).toBeOnTheScreen();
  expect(screen.queryByText('20.00 €')).not.toBeOnTheScreen();
});

test('a ride with a receipt offers it', async () => {
  await renderPastRide({ has_receipt: true });

  expect(await findButton('Receipt')).toBeEnabled();
});

test('Book the return reverses the route', async () => {
  const { server, user } = await renderPastRide();

  await pressButton(user, 'Book the return');

  expect(getLastBody(server, 'POST /quotes')).toMatchObject({
    pickup: { meeting_point_id: BRIANCON_STATION.id },
    dropoff: { meeting_point_id: CHANTEMERLE.id },
  });
});

test('offline after a restart, cached rides are shown and Book is disabled', async () => {
  await renderRides(buildRide());

  await restartApp({ isOnline: false, route: ROUTE });

  expect(await screen.findByText('Private · 1 passenger')).toBeOnTheScreen();
  expect(await findButton('Book a transfer')).toBeDisabled();
});
