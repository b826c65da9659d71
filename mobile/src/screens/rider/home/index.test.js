import { screen } from '@testing-library/react-native';
import { getLastBody } from '../../../../test/bookingSteps';
import { findButton, pressButton } from '../../../../test/buttons';
import { createFakeLocation } from '../../../../test/fakes/fakeLocation';
import { buildProfile } from '../../../../test/fixtures/accounts';
import { BRIANCON_STATION, CHANTEMERLE } from '../../../../test/fixtures/area';
import { buildChild } from '../../../../test/fixtures/family';
import { buildMembership, buildMembershipStatus } from '../../../../test/fixtures/money';
import { buildPastRide, buildRide } from '../../../../test/fixtures/rides';
import { NOW, renderApp, restartApp } from '../../../../test/renderApp';

const NEAR_CHANTEMERLE = { lat: 44.935, lng: 6.5873 };

const getSource = (id) => screen.getByTestId('map').props.sources.find((item) => item.id === id);

function renderNearChantemerle(state) {
  return renderApp({
    state: { nearbyMeetingPoints: [{ ...CHANTEMERLE, distance_m: 44 }], ...state },
    adapters: { location: createFakeLocation(NEAR_CHANTEMERLE) },
  });
}

test('without location permission the map frames the meeting points', async () => {
  await renderApp();

  expect(screen.getByTestId('map').props.camera.bounds).toEqual([6.5873, 44.889, 6.6343, 44.9346]);
});

test('opening Home does not prompt for location permission', async () => {
  const { adapters } = await renderApp();

  expect(adapters.location.requestPermission).not.toHaveBeenCalled();
});

test('a denied location request explains how to allow it', async () => {
  const { adapters, user } = await renderApp();

  await pressButton(user, 'Show my position');
  await pressButton(user, 'Open settings');

  expect(adapters.links.openSettings).toHaveBeenCalled();
});

test('the locate button centres the map on the user', async () => {
  const { user } = await renderNearChantemerle();

  await pressButton(user, 'Show my position');

  expect(screen.getByTestId('map').props.camera.center).toEqual(NEAR_CHANTEMERLE);
});

test('From defaults to the meeting point nearest to the user', async () => {
  await renderNearChantemerle();

  expect(await findButton('From: Chantemerle')).toBeOnTheScreen();
});

test('a default From follows the user to another meeting point', async () => {
  const { adapters, server, user } = await renderNearChantemerle();
  await findButton('From: Chantemerle');
  adapters.location.getCurrentPoint = async () => ({ lat: 44.8895, lng: 6.633 });
  server.state.nearbyMeetingPoints = [{ ...BRIANCON_STATION, distance_m: 33 }];

  await pressButton(user, 'Show my position');

  expect(await findButton('From: Briançon station')).toBeOnTheScreen();
});

test('From stays empty for a user outside the area', async () => {
  const pointDescription = { is_inside: false, has_road_access: false, label: null, commune: null };
  await renderNearChantemerle({ pointDescription, nearbyMeetingPoints: [] });

  expect(await findButton('Where from?')).toBeOnTheScreen();
});

test('the swap button exchanges From and To', async () => {
  const { user } = await renderNearChantemerle();

  await pressButton(user, 'Swap From and To');

  expect(await findButton('To: Chantemerle')).toBeOnTheScreen();
});

test('a member sees the discount', async () => {
  const membershipStatus = buildMembershipStatus({ active: buildMembership() });
  await renderApp({ state: { membershipStatus } });

  expect(await screen.findByText('Member −30%')).toBeOnTheScreen();
});

test('a child sees the credit', async () => {
  await renderApp({ state: { profile: buildProfile({ role: 'child', credit_cents: 1340 }) } });

  expect(await screen.findByText('13.40 € credit')).toBeOnTheScreen();
});

test('the next ride shows its time in the valley', async () => {
  await renderApp({ state: { rides: [buildRide()] } });

  expect(await screen.findByText('Next ride · Today, 17:30')).toBeOnTheScreen();
});

test('a ride in progress is drawn on the map', async () => {
  const ride = buildRide({ state: 'picked_up' });
  await renderApp({ state: { rides: [ride] } });

  await screen.findByText('Ride in progress');

  expect(getSource('reinette-route').data.features[0].geometry.coordinates).toEqual(
    ride.route_line,
  );
});

test('a ride in progress shows its vehicle', async () => {
  const ridePosition = {
    position: { ...NEAR_CHANTEMERLE, heading: 90, recorded_at: NOW.toISOString() },
    position_age_s: 5,
  };
  await renderApp({ state: { rides: [buildRide({ state: 'en_route' })], ridePosition } });

  expect(await screen.findByLabelText('Vehicle position')).toBeOnTheScreen();
});

test('meeting points stay on the map after a restart without a connection', async () => {
  await renderApp();

  await restartApp({ isOnline: false });

  expect(await findButton('Meeting point: Chantemerle')).toBeOnTheScreen();
});

test('a draft abandoned for a child does not reach Home', async () => {
  const { user } = await renderApp({ state: { children: [buildChild()] }, route: ['Family'] });
  await pressButton(user, /^Book a ride/);
  await screen.findByText(/^Booking for/);

  await pressButton(user, 'Back');
  await user.press(screen.getByRole('tab', { name: 'Book' }));
  await pressButton(user, 'Where from?');

  expect(screen.queryByText(/^Booking for/)).not.toBeOnTheScreen();
});

test('a past route is booked again in three presses', async () => {
  const pastRide = buildPastRide({ passengers: 3, ski_count: 2 });
  const { server, user } = await renderApp({ state: { rides: [pastRide] } });

  await pressButton(user, 'Book again: from Chantemerle to Briançon station');
  await pressButton(user, /^Continue ·/);
  await pressButton(user, /^Book ·/);

  expect(getLastBody(server, 'POST /rides')).toMatchObject({
    pickup: { meeting_point_id: CHANTEMERLE.id },
    scheduled_at: null,
    passengers: 3,
    ski_count: 2,
    payer: { method: 'saved_card' },
  });
});
