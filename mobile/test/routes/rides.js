import { randomUUID } from 'node:crypto';
import { Refusal } from '../Refusal';
import { RECEIPT_BYTES } from '../fixtures/money';
import { buildInvitation, buildQuote } from '../fixtures/quotes';
import { INVITATION_MESSAGE, buildRide, buildRidePosition } from '../fixtures/rides';

function findRide({ state, params }) {
  const ride = state.rides.find(({ id }) => id === params.ride_id);
  if (!ride) throw new Refusal(404, 'not_found', 'We could not find this.');
  return ride;
}

function listRides({ state, query }) {
  if (query.idempotency_key) {
    return state.rides.filter(({ id }) => id === state.rideIdsByKey[query.idempotency_key]);
  }
  return state.rides
    .filter((ride) => ride.rider_id === (query.rider_id ?? state.profile.id))
    .filter((ride) => !query.period || (query.period === 'past') === Boolean(ride.ended_at));
}

function createRide({ state, headers }) {
  const key = headers['Idempotency-Key'];
  if (!state.rideIdsByKey[key]) {
    state.rideIdsByKey[key] = randomUUID();
    state.rides.push(buildRide({ id: state.rideIdsByKey[key], ...state.bookedRideFields }));
  }
  return findRide({ state, params: { ride_id: state.rideIdsByKey[key] } });
}

export function createState() {
  return {
    quote: buildQuote(),
    invitation: buildInvitation(),
    rides: [],
    // Fields of the ride that the next booking creates.
    bookedRideFields: {},
    rideIdsByKey: {},
    ridePosition: {},
  };
}

export const routes = {
  'POST /quotes': ({ state }) => state.quote,
  'POST /rides': createRide,
  'GET /rides': (request) => ({ items: listRides(request), next_cursor: null }),
  'GET /rides/{ride_id}': findRide,
  'POST /rides/{ride_id}/payment': (request) =>
    Object.assign(findRide(request), {
      state: 'confirmed',
      payment_status: 'paid',
      payment_due_at: null,
    }),
  'GET /invitations/{token}': ({ state }) => state.invitation,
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
};
