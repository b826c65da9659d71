import { act, screen } from '@testing-library/react-native';
import { RECEIPT_BYTES } from '../../../../test/fixtures/money';
import {
  buildPastRide,
  buildRide,
  INVITATION_MESSAGE,
  buildRidePosition,
} from '../../../../test/fixtures/rides';
import { advanceTime, renderApp } from '../../../../test/renderApp';
import { navigationRef } from '../../../navigation/navigationRef';

const ASSIGNED = {
  state: 'assigned',
  driver_first_name: 'Julien',
  vehicle: { plate: 'GH-482-RN', description: 'Grey van', seats: 8 },
  cancellation_fee_cents: 1000,
};
const EN_ROUTE = { ...ASSIGNED, state: 'en_route' };
const FRESH_POSITION = {
  position: { lat: 44.941, lng: 6.57, heading: 0, recorded_at: '2027-01-14T09:00:00Z' },
  position_age_s: 0,
  eta_s: 240,
};
const UNPAID = { state: 'requested', payment_due_at: '2027-01-14T09:10:00Z' };

async function renderRide(ride, { ridePosition = {}, ...options } = {}) {
  const route = ['RideStatus', { rideId: ride.id }];
  const app = await renderApp({ state: { rides: [ride], ridePosition }, route, ...options });
  await screen.findByText('Timeline');
  return app;
}

const getButton = (name) => screen.getByRole('button', { name });

function publishPosition(server, overrides) {
  const update = buildRidePosition(buildRide().id, { ...FRESH_POSITION, ...overrides });
  return act(async () => server.publishEvent({ type: 'position', ...update }));
}

test.each([
  ['Pay by 10:10 to keep this ride.', buildRide({ ...UNPAID, payment_status: 'declined' })],
  ['Checking payment', buildRide({ ...UNPAID, payment_status: 'pending' })],
  ['Today, 17:30', buildRide()],
  ['GH-482-RN', buildRide(ASSIGNED)],
  ['Julien is coming', buildRide(EN_ROUTE)],
  ['Julien is here', buildRide({ ...EN_ROUTE, arrived_at: '2027-01-14T09:00:00Z' })],
  ['Heading to Briançon station', buildRide({ ...ASSIGNED, state: 'picked_up' })],
  ['Arrived at 09:12', buildPastRide()],
  ['Missed pickup', buildPastRide({ state: 'no_show', fee_cents: 1000 })],
  [
    'Road closed',
    buildPastRide({
      state: 'cancelled',
      cancellation_cause: 'operator',
      cancellation_reason: 'Road closed',
    }),
  ],
  [
    '14.00 € if shared, 20.00 € otherwise',
    buildRide({
      sharing_status: 'searching',
      price_if_shared_cents: 1400,
      fallback_at: '2027-01-14T16:00:00Z',
    }),
  ],
  ['Shared ride: 14.00 €', buildRide({ sharing_status: 'grouped', price_cents: 1400 })],
  ['Private ride: 20.00 €', buildRide({ sharing_status: 'fallback' })],
  ['0427', buildRide({ pickup_code: '0427' })],
  [
    'Léa’s ride',
    buildRide({ rider_id: '00000000-0000-4000-8000-0000000000aa', rider_first_name: 'Léa' }),
  ],
])('shows "%s"', async (expectedText, ride) => {
  await renderRide(ride);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a driver conflict is not part of the timeline', async () => {
  const timeline = ['picked_up', 'driver_conflict'].map((kind) => ({
    kind,
    occurred_at: '2027-01-14T08:41:00Z',
  }));

  await renderRide(buildRide({ timeline }));

  expect(screen.getAllByText('Today, 09:41')).toHaveLength(1);
});

test('a declined card leads to another payment', async () => {
  const { user } = await renderRide(buildRide({ ...UNPAID, payment_status: 'declined' }));

  await user.press(getButton(/^Pay 20/));

  expect(navigationRef.getCurrentRoute().name).toBe('RidePayment');
});

describe('tracking', () => {
  const renderTrackedRide = (overrides, options) =>
    renderRide(buildRide(EN_ROUTE), {
      ridePosition: { ...FRESH_POSITION, ...overrides },
      ...options,
    });

  test('a live position updates the ETA', async () => {
    const { server } = await renderTrackedRide();
    await screen.findByText('Arriving in 4 min');

    await publishPosition(server, { eta_s: 120 });

    expect(await screen.findByText('Arriving in 2 min')).toBeOnTheScreen();
  });

  test('the position is polled while the WebSocket is down', async () => {
    const { server } = await renderTrackedRide();
    await screen.findByText('Arriving in 4 min');

    server.state.ridePosition.eta_s = 120;
    await advanceTime(10_000);

    expect(await screen.findByText('Arriving in 2 min')).toBeOnTheScreen();
  });

  test('the position is polled when an open WebSocket is silent for 30 s', async () => {
    const { server } = await renderTrackedRide();
    await publishPosition(server);

    server.state.ridePosition.eta_s = 600;
    await advanceTime(30_000);

    expect(await screen.findByText('Arriving in 10 min')).toBeOnTheScreen();
  });

  test('"Position delayed." appears by itself after 61 s without a message', async () => {
    const { server, adapters } = await renderTrackedRide();
    await publishPosition(server);
    await act(async () => adapters.connectivity.setOnline(false));

    await advanceTime(59_000);
    expect(screen.queryByText('Position delayed.')).toBeNull();
    await advanceTime(2000);

    expect(screen.getByText('Position delayed.')).toBeOnTheScreen();
  });

  test('a new position clears "Position delayed."', async () => {
    const { server } = await renderTrackedRide({ position_age_s: 90 });
    await screen.findByText('Position delayed.');

    await publishPosition(server);
    await advanceTime(10);

    expect(screen.queryByText('Position delayed.')).toBeNull();
  });

  test('a phone clock that is an hour ahead does not delay the position', async () => {
    await renderTrackedRide({}, { now: new Date('2027-01-14T10:00:00Z') });

    await screen.findByText('Arriving in 4 min');

    expect(screen.queryByText('Position delayed.')).toBeNull();
  });

  test('a vehicle on another trip gives an ETA and no marker', async () => {
    await renderTrackedRide({ position: null, is_serving_other_trip: true });

    await screen.findByText('Arriving in 4 min');

    expect(screen.getByText(/another ride first/)).toBeOnTheScreen();
    expect(screen.queryByRole('img', { name: /vehicle/i })).toBeNull();
  });
});

describe('cancellation', () => {
  test('is free before assignment', async () => {
    const { user } = await renderRide(buildRide());

    await user.press(getButton('Cancel'));
    await user.press(getButton('Cancel for free'));

    expect(await screen.findByText('You pay nothing.')).toBeOnTheScreen();
  });

  test('is confirmed with haptics', async () => {
    const { adapters, user } = await renderRide(buildRide());

    await user.press(getButton('Cancel'));
    await user.press(getButton('Cancel for free'));

    await screen.findByText('You pay nothing.');
    expect(adapters.haptics.notifySuccess).toHaveBeenCalledTimes(1);
  });

  test('states its fee after assignment', async () => {
    const { user } = await renderRide(buildRide(ASSIGNED));

    await user.press(getButton('Cancel'));
    await user.press(getButton(/^Cancel and pay 10.00/));

    expect(await screen.findByText(/^Fee: 10.00/)).toBeOnTheScreen();
  });

  test('asks again when the fee has risen', async () => {
    const { server, user } = await renderRide(buildRide());
    await user.press(getButton('Cancel'));
    Object.assign(server.state.rides[0], ASSIGNED);

    await user.press(getButton('Cancel for free'));

    expect(await screen.findByRole('button', { name: /^Cancel and pay 10.00/ })).toBeEnabled();
    expect(server.state.rides[0].state).toBe('assigned');
  });

  test('is not offered after pickup', async () => {
    await renderRide(buildRide({ ...ASSIGNED, state: 'picked_up', cancellation_fee_cents: null }));

    expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
  });
});

describe('sharing', () => {
  test('an open shared ride shares its invitation', async () => {
    const { adapters, user } = await renderRide(buildRide({ can_invite: true }));

    await user.press(getButton('Share'));

    expect(adapters.sharing.shareText).toHaveBeenCalledWith(INVITATION_MESSAGE);
  });

  test('a private ride shares only its communes and time', async () => {
    const { adapters, user } = await renderRide(buildRide());

    await user.press(getButton('Share'));

    expect(adapters.sharing.shareText).toHaveBeenCalledWith(
      'I am travelling from Saint-Chaffrey to Briançon with Reinette on 14 January 2027 at 17:30.',
    );
  });

  test('the receipt goes to the share sheet as a PDF', async () => {
    const { adapters, user } = await renderRide(buildPastRide({ has_receipt: true }));

    await user.press(getButton('Receipt'));

    expect(adapters.sharing.shareFile).toHaveBeenCalledWith({
      name: 'reinette-K7M4QD.pdf',
      content: Uint8Array.from(RECEIPT_BYTES),
      mimeType: 'application/pdf',
    });
  });
});

test.each([
  ['Book again', 'RideOptions'],
  ['Book the return', 'RideOptions'],
  ['Support', 'Support'],
])('%s opens %s', async (buttonName, expectedRoute) => {
  const { user } = await renderRide(buildPastRide());

  await user.press(getButton(buttonName));

  expect(navigationRef.getCurrentRoute().name).toBe(expectedRoute);
});
