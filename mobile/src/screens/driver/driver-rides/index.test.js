import { screen } from '@testing-library/react-native';
import { buildProfile } from '../../../../test/fixtures/accounts';
import {
  buildCancelledRide,
  buildDriverRide,
  buildPartnerRide,
  buildTrip,
} from '../../../../test/fixtures/driver';
import { renderApp } from '../../../../test/renderApp';

function renderRides(state) {
  return renderApp({
    state: { profile: buildProfile({ role: 'driver' }), ...state },
    route: ['Tabs', { screen: 'DriverRides' }],
  });
}

test('accepting a shared trip accepts each of its rides', async () => {
  const offered = { accepted_at: null };
  const trips = [buildTrip(buildDriverRide(offered), buildPartnerRide(offered))];
  const { server, user } = await renderRides({ trips });

  await user.press(await screen.findByRole('button', { name: 'Accept' }));

  expect(await screen.findByText('Accepted')).toBeOnTheScreen();
  expect(server.state.receivedActions.map(({ kind }) => kind)).toEqual(['accept', 'accept']);
});

test('an accepted trip can still be declined', async () => {
  const { user } = await renderRides({ trips: [buildTrip(buildDriverRide())] });

  await user.press(await screen.findByRole('button', { name: 'Decline' }));
  await user.press(await screen.findByRole('button', { name: 'Decline the ride' }));

  expect(await screen.findByText('No ride assigned')).toBeOnTheScreen();
});

test('an ended ride is listed with its communes only', async () => {
  await renderRides({ endedDriverRides: [buildCancelledRide(buildDriverRide())] });

  expect(await screen.findByText('Saint-Chaffrey → Briançon')).toBeOnTheScreen();
});
