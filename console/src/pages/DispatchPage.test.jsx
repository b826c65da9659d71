import { screen, waitFor, within } from '@testing-library/react';
import { expect, test } from 'vitest';
import { createRefusal, failNetwork } from '../../test/fakeApi';
import { buildBoard, buildOption, buildTrip, buildTripRide } from '../../test/fleetFixtures';
import { renderPage } from '../../test/render';
import DispatchPage from './DispatchPage';

const BOARD = 'GET /operator/dispatch';
const ASSIGN = 'POST /operator/trips/trip-1/assign';
const SAVE_SETTINGS = 'PUT /operator/dispatch-settings';
const OPEN_TRIP_URL = '/?trip=trip-1';

function renderDispatch({ trip = buildTrip(), board, api, url } = {}) {
  return renderPage(<DispatchPage />, {
    url,
    api: {
      [BOARD]: buildBoard({ trips_to_assign: [trip], ...board }),
      'GET /operator/trips/trip-1': trip,
      'GET /operator/dispatch-settings': { auto_assign: 'off' },
      [SAVE_SETTINGS]: ({ body }) => body,
      [ASSIGN]: null,
      ...api,
    },
  });
}

const findButton = (name) => screen.findByRole('button', { name });

test('one click assigns the suggested vehicle', async () => {
  const { user, getRequests } = renderDispatch();

  await user.click(await findButton('Assign Van 2'));

  await screen.findByText('Assigned to Van 2.');
  expect(getRequests(ASSIGN)[0].body).toEqual({
    vehicle_id: 'van-2',
    allows_delay: false,
    is_reassignment: false,
  });
});

test('a refused assignment shows its reason', async () => {
  const refusal = createRefusal('vehicle_does_not_fit', 'It has too few seats.');
  const { user } = renderDispatch({ api: { [ASSIGN]: refusal } });

  await user.click(await findButton('Assign Van 2'));

  expect(await screen.findByText('It has too few seats.')).toBeTruthy();
});

test('a group is one row', async () => {
  renderDispatch({
    trip: buildTrip({ passengers: 3, rides: [buildTripRide(), buildTripRide({ id: 'ride-2' })] }),
  });

  expect(await screen.findByText('Shared · 2 bookings, 3 passengers')).toBeTruthy();
});

test('a suggestion that is late says by how much', async () => {
  renderDispatch({ trip: buildTrip({ suggestion: buildOption({ delay_min: 12 }) }) });

  expect(await screen.findByText('12 min late')).toBeTruthy();
});

test('a vehicle that cannot serve the trip shows why, and has no button', async () => {
  const options = [buildOption({ conflict: 'too_few_seats', delay_min: null })];
  renderDispatch({ trip: buildTrip({ options }), url: OPEN_TRIP_URL });

  const row = await screen.findByRole('listitem', { name: 'Van 2' });

  expect(row.textContent).toContain('Too few seats');
  expect(within(row).queryByRole('button')).toBeNull();
});

test('reassignment to a busy vehicle consents to the delay on its button', async () => {
  const options = [buildOption({ vehicle_id: 'van-3', conflict: 'other_trip', delay_min: 20 })];
  const trip = buildTrip({ is_assigned: true, options });
  const { user, getRequests } = renderDispatch({ trip, url: OPEN_TRIP_URL });

  await user.click(await findButton(/^Assign, 20.min late/));

  await waitFor(() => expect(screen.queryByRole('dialog')).toBeNull());
  expect(getRequests(ASSIGN)[0].body).toEqual({
    vehicle_id: 'van-3',
    allows_delay: true,
    is_reassignment: true,
  });
});

test('a trip that has ended says so', async () => {
  const refusal = createRefusal('not_found', 'Not found.', { status: 404 });
  renderDispatch({ api: { 'GET /operator/trips/trip-1': refusal }, url: OPEN_TRIP_URL });

  expect(await screen.findByText('This trip has ended or was cancelled.')).toBeTruthy();
});

test('a warning opens its trip', async () => {
  const { id, starts_at } = buildTrip();
  const warnings = [{ kind: 'no_vehicle', trip_id: id, ride_id: 'ride-1', pickup_at: starts_at }];
  const { user } = renderDispatch({ board: { warnings } });

  await user.click(await findButton('Open'));

  expect(await screen.findByRole('dialog', { name: 'Trip at 11:00' })).toBeTruthy();
});

test('the timeline moves two hours later', async () => {
  const { user, getRequests } = renderDispatch();

  await user.click(await findButton('Later'));

  await waitFor(() =>
    expect(getRequests(BOARD).at(-1).params.timeline_starts_at).toBe('2027-01-14T11:00:00.000Z'),
  );
});

test('automatic assignment can be turned on for the night', async () => {
  const { user, getRequests } = renderDispatch();

  await user.selectOptions(await screen.findByLabelText('Automatic'), 'At night');

  expect(getRequests(SAVE_SETTINGS)[0].body).toEqual({ auto_assign: 'night' });
});

test('a board that fails to load offers Retry', async () => {
  renderDispatch({ api: { [BOARD]: failNetwork } });

  expect(await findButton('Retry')).toBeTruthy();
});
