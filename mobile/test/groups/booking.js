import { randomUUID } from 'node:crypto';
import { Refusal } from '../Refusal';
import { FakeDateTimePicker } from '../fakes/FakeDateTimePicker';
import { createFakeLocation } from '../fakes/fakeLocation';
import { fakeMap } from '../fakes/fakeMap';
import { AREA } from '../fixtures/area';
import { buildInvitation, buildQuote } from '../fixtures/quotes';
import { buildRide } from '../fixtures/rides';

export function createBookingAdapters() {
  return { map: fakeMap, location: createFakeLocation(), DateTimePicker: FakeDateTimePicker };
}

export function createBookingState() {
  return {
    pointDescription: {
      is_inside: true,
      has_road_access: true,
      label: 'Rue Pasteur',
      commune: 'Briançon',
    },
    nearbyMeetingPoints: [],
    searchResults: [],
    userLocations: { saved: [], recent: [] },
    quote: buildQuote(),
    invitation: buildInvitation(),
    rides: [],
    // Fields of the ride that the next booking creates.
    bookedRideFields: {},
    rideIdsByKey: {},
  };
}

export function findRide({ state, params }) {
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

export const bookingRoutes = {
  'GET /area': () => AREA,
  'GET /meeting-points': ({ state }) => state.nearbyMeetingPoints,
  'GET /locations/describe': ({ state }) => state.pointDescription,
  'GET /locations/search': ({ state }) => ({ results: state.searchResults }),
  'POST /geocode': ({ state }) => ({ results: state.searchResults }),
  'GET /me/locations': ({ state }) => state.userLocations,
  'POST /me/locations': ({ state, body }) => {
    const location = { id: randomUUID(), commune: state.pointDescription.commune, ...body };
    state.userLocations.saved.push(location);
    return location;
  },
  'DELETE /me/locations/{location_id}': ({ state: { userLocations }, params }) => {
    userLocations.saved = userLocations.saved.filter(({ id }) => id !== params.location_id);
  },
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
};
