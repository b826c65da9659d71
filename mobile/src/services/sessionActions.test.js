import { createFakeBackgroundLocation } from '../../test/fakes/fakeBackgroundLocation';
import { buildProfile, buildSession } from '../../test/fixtures/accounts';
import { VEHICLE, buildDriverRide, buildTrip } from '../../test/fixtures/driver';
import { createInMemoryServer } from '../../test/inMemoryServer';
import { createStore } from '../store';
import { ApiError } from './apiError';
import { createDriverSync } from './driver/driverSync';
import { readPendingRequest, sendIdempotently } from './idempotency';
import { LOCAL_DOMAIN, createQueryClient } from './queryClient';
import { createSessionActions } from './sessionActions';

const SESSION = buildSession(buildProfile());
const OTHER_SESSION = buildSession(buildProfile({ id: '00000000-0000-4000-8000-000000000002' }));
const DRAFT_KEY = [LOCAL_DOMAIN, 'supportDraft'];

let backgroundLocation;
let driverSync;
let queryClient;
let actions;

// Each test starts with a tracked trip, a queued action, a draft and an unresolved booking.
beforeEach(async () => {
  const ride = buildDriverRide({ state: 'picked_up' });
  const trip = buildTrip(ride);
  const server = createInMemoryServer({ trips: [trip], hasCoverage: false }).adapter;
  const tokenStore = { read: jest.fn(), write: jest.fn(), remove: jest.fn() };
  backgroundLocation = createFakeBackgroundLocation();
  driverSync = createDriverSync({ backgroundLocation, server, tokenStore });
  queryClient = createQueryClient();
  actions = createSessionActions({ driverSync, tokenStore }, createStore(), queryClient);

  await actions.startSession(SESSION);
  await driverSync.startTracking({ id: trip.id, vehicleId: VEHICLE.id }, {});
  await driverSync.actionQueue.addActions([{ id: 'action-1', rideId: ride.id, kind: 'drop_off' }]);
  queryClient.setQueryData(DRAFT_KEY, 'I am running late');
  const timeOut = () => Promise.reject(new ApiError({ code: 'timeout' }));
  await expect(sendIdempotently('booking', {}, timeOut)).rejects.toThrow('timeout');
});

describe('an expired session', () => {
  test('stops the location updates', async () => {
    await actions.expireSession();

    expect(backgroundLocation.isStarted).toBe(false);
  });

  test('clears the cached responses', async () => {
    queryClient.setQueryData(['profile'], buildProfile());

    await actions.expireSession();

    expect(queryClient.getQueryData(['profile'])).toBeUndefined();
  });
});

describe.each([
  ['the same user signs in after an expiry', 'keeps', () => actions.startSession(SESSION)],
  ['another user signs in after an expiry', 'discards', () => actions.startSession(OTHER_SESSION)],
  ['the user signs out', 'discards', () => actions.endSession()],
])('when %s, the app %s', (description, outcome, changeSession) => {
  const isKept = outcome === 'keeps';

  beforeEach(async () => {
    await actions.expireSession();
    await changeSession();
  });

  test('the queued driver actions', async () => {
    expect(await driverSync.actionQueue.hasPendingAction()).toBe(isKept);
  });

  test('the unsent message', () => {
    expect(queryClient.getQueryData(DRAFT_KEY) !== undefined).toBe(isKept);
  });

  test('the pending idempotency key', async () => {
    expect((await readPendingRequest('booking')) !== null).toBe(isKept);
  });
});
