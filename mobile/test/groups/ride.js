import { AxiosError } from 'axios';
import { Refusal } from '../Refusal';
import { createFakeBackgroundLocation } from '../fakes/fakeBackgroundLocation';
import { VEHICLE } from '../fixtures/driver';
import { findRide } from './booking';

export const RECEIPT_BYTES = [...'%PDF'].map((character) => character.charCodeAt(0));
export const INVITATION_MESSAGE = 'Join my ride: https://reinette.example/join/token';

const CHANGES_BY_ACTION = {
  accept: (time) => ({ accepted_at: time }),
  decline: () => ({ state: 'confirmed' }),
  start: () => ({ state: 'en_route' }),
  arrive: (time) => ({ arrived_at: time }),
  pick_up: () => ({ state: 'picked_up' }),
  drop_off: () => ({ state: 'completed' }),
  no_show: () => ({ state: 'no_show' }),
};

export function createRideAdapters() {
  return {
    backgroundLocation: createFakeBackgroundLocation(),
    sharing: { shareText: jest.fn(), shareFile: jest.fn() },
  };
}

export function createRideState() {
  return {
    ridePosition: {},
    trips: [],
    endedDriverRides: [],
    // While false, the driver's routes fail as they do without coverage.
    hasCoverage: true,
    receivedActions: [],
    receivedPositions: [],
  };
}

export function buildRidePosition(rideId, overrides) {
  return {
    ride_id: rideId,
    position: null,
    position_age_s: null,
    eta_s: null,
    is_serving_other_trip: false,
    ...overrides,
  };
}

function checkCoverage(state) {
  if (!state.hasCoverage) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

export const rideRoutes = {
  'GET /rides/{ride_id}/position': ({ state, params }) =>
    buildRidePosition(params.ride_id, state.ridePosition),
  'GET /rides/{ride_id}/receipt': () => RECEIPT_BYTES,
  'POST /rides/{ride_id}/invitation': () => ({
    url: 'https://reinette.example/join/token',
    message: INVITATION_MESSAGE,
  }),
  'POST /rides/{ride_id}/cancel': (request) => {
    const ride = findRide(request);
    if (request.body.expected_fee_cents !== ride.cancellation_fee_cents) {
      throw new Refusal(409, 'fee_changed', 'The cancellation fee has changed.');
    }
    return Object.assign(ride, {
      state: 'cancelled',
      ended_at: new Date().toISOString(),
      fee_cents: ride.cancellation_fee_cents,
      cancellation_fee_cents: null,
      cancellation_cause: 'rider',
    });
  },

  'GET /driver/trips': ({ state }) => {
    checkCoverage(state);
    return { vehicle: VEHICLE, trips: state.trips, ended_rides: state.endedDriverRides };
  },
  'POST /driver/rides/{ride_id}/actions': ({ state, params, body }) => {
    checkCoverage(state);
    state.receivedActions.push(body);
    const ride = state.trips.flatMap(({ rides }) => rides).find(({ id }) => id === params.ride_id);
    if (!ride) return { outcome: 'conflict' };
    Object.assign(ride, CHANGES_BY_ACTION[body.kind](body.occurred_at));
    return { outcome: 'applied' };
  },
  'POST /vehicles/{vehicle_id}/position': ({ state, body }) => {
    checkCoverage(state);
    state.receivedPositions.push(body);
    return { is_tracking_needed: state.trips.length > 0 };
  },
};
