// These tests render nothing: they run the code as the background task does.
import { createFakeBackgroundLocation } from '../../../test/fakes/fakeBackgroundLocation';
import { VEHICLE, buildDriverRide, buildTrip } from '../../../test/fixtures/driver';
import { createInMemoryServer } from '../../../test/inMemoryServer';
import { createDriverSync } from './driverSync';

const POSITION_ROUTE = 'POST /vehicles/{vehicle_id}/position';
const ACTION_ROUTE = 'POST /driver/rides/{ride_id}/actions';

let server;
let backgroundLocation;
let tokenStore;
let driverSync;

/** Starts a new process, which shares only AsyncStorage and the system's updates with the last. */
function startProcess() {
  const clock = { now: () => new Date() };
  driverSync = createDriverSync({ backgroundLocation, clock, server: server.adapter, tokenStore });
}

async function emitPositions(count, intervalMs = 10_000) {
  for (let index = 0; index < count; index += 1) {
    jest.advanceTimersByTime(intervalMs);
    await backgroundLocation.emitPosition(44 + index / 1000);
  }
}

function submitAction(kind) {
  const occurredAt = new Date().toISOString();
  const rideId = buildDriverRide().id;
  return driverSync.submitActions([{ id: `action-${kind}`, rideId, kind, occurredAt }]);
}

beforeEach(async () => {
  const trip = buildTrip(buildDriverRide({ state: 'en_route' }));
  server = createInMemoryServer({ trips: [trip] });
  backgroundLocation = createFakeBackgroundLocation();
  tokenStore = { read: jest.fn(async () => 'driver-token') };
  startProcess();
  await driverSync.startTracking({ id: trip.id, vehicleId: VEHICLE.id }, {});
});

test('one position a second is throttled to one every 10 s', async () => {
  await emitPositions(31, 1000);

  expect(server.state.receivedPositions).toHaveLength(4);
});

test('a process started by the system sends positions with the stored token', async () => {
  startProcess();

  await emitPositions(1);

  const [request] = server.getRequests(POSITION_ROUTE);
  expect(request.params.vehicle_id).toBe(VEHICLE.id);
  expect(request.headers.Authorization).toBe('Bearer driver-token');
});

test('positions recorded without coverage survive a restart and leave in one request', async () => {
  server.state.hasCoverage = false;
  await emitPositions(30);
  startProcess();
  server.state.hasCoverage = true;

  await emitPositions(1);

  expect(server.state.receivedPositions.map((body) => body.queued_positions.length)).toEqual([30]);
});

test('a long backlog sends its newest position first', async () => {
  server.state.hasCoverage = false;
  await emitPositions(250);
  server.state.hasCoverage = true;

  await driverSync.flush();

  expect(server.state.receivedPositions.map(({ lat }) => lat)).toEqual([44.249, 44.049]);
});

test('an unreadable token keeps the position for the next attempt', async () => {
  tokenStore.read.mockRejectedValueOnce(new Error('keychain is locked'));

  await emitPositions(2);

  expect(server.state.receivedPositions[0].queued_positions).toHaveLength(1);
});

test('a refused position does not block the next one', async () => {
  server.refuseOnce(POSITION_ROUTE, 422, 'position_in_future', 'The clock is ahead.');

  await emitPositions(2);

  expect(server.state.receivedPositions).toMatchObject([{ lat: 44.001, queued_positions: [] }]);
});

test('updates stop when the server says that the trip has ended', async () => {
  server.state.trips = [];

  await emitPositions(1);

  expect(backgroundLocation.isStarted).toBe(false);
});

test('updates stop when the session has expired', async () => {
  server.refuseOnce(POSITION_ROUTE, 401, 'unauthenticated', 'Please sign in again.');

  await emitPositions(1);

  expect(backgroundLocation.isStarted).toBe(false);
});

describe('an action refused because the session has expired', () => {
  beforeEach(async () => {
    server.refuseOnce(ACTION_ROUTE, 401, 'unauthenticated', 'Please sign in again.');
    await submitAction('drop_off');
  });

  test('is sent in the next session', async () => {
    await driverSync.flush();

    expect(server.state.receivedActions).toMatchObject([{ kind: 'drop_off' }]);
  });

  test('does not keep the updates running', () => {
    expect(backgroundLocation.isStarted).toBe(false);
  });
});

test('queued actions are replayed once, in order, with their original time', async () => {
  server.state.hasCoverage = false;
  const pickupTime = new Date().toISOString();
  await submitAction('pick_up');
  jest.advanceTimersByTime(60_000);
  await submitAction('drop_off');
  startProcess();
  server.state.hasCoverage = true;

  await Promise.all([driverSync.flush(), driverSync.flush()]);
  await driverSync.flush();

  expect(server.state.receivedActions).toMatchObject([
    { kind: 'pick_up', occurred_at: pickupTime },
    { kind: 'drop_off' },
  ]);
});

test('an action whose response is lost is sent again with the same id', async () => {
  server.timeOutOnce(ACTION_ROUTE);
  await submitAction('pick_up');

  await driverSync.flush();

  const actionIds = server.state.receivedActions.map(({ id }) => id);
  expect(actionIds).toEqual(['action-pick_up', 'action-pick_up']);
});

test('a refused action does not block the next one', async () => {
  server.refuseOnce(ACTION_ROUTE, 409, 'invalid_transition', 'This ride has changed.');
  await submitAction('arrive');

  await submitAction('pick_up');

  expect(server.state.receivedActions).toMatchObject([{ kind: 'pick_up' }]);
});

describe('a drop-off made without coverage, on a phone that is then locked', () => {
  beforeEach(async () => {
    server.state.hasCoverage = false;
    await submitAction('drop_off');
    await driverSync.stopTracking();
    await emitPositions(3);
    server.state.hasCoverage = true;
    await emitPositions(1);
  });

  test('is sent when coverage returns', () => {
    expect(server.state.receivedActions).toMatchObject([{ kind: 'drop_off' }]);
  });

  test('records no position after it', () => {
    expect(server.state.receivedPositions).toEqual([]);
  });

  test('stops the updates once sent', () => {
    expect(backgroundLocation.isStarted).toBe(false);
  });
});
