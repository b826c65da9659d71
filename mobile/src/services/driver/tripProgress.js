// Applies the actions that the server has not reflected yet, so driving works without coverage.
import { isSamePoint } from '../../utils/geometry';
import { ACTIVE_STATES, STARTED_STATES } from '../../utils/rideStates';

// The server enforces the same wait.
const NO_SHOW_WAIT_MS = 10 * 60 * 1000;

function applyAction(ride, { kind, occurredAt }) {
  switch (kind) {
    case 'accept':
      return { ...ride, accepted_at: ride.accepted_at ?? occurredAt };
    case 'start':
      return ride.state === 'assigned' ? { ...ride, state: 'en_route' } : ride;
    case 'arrive':
      return { ...ride, arrived_at: ride.arrived_at ?? occurredAt };
    case 'pick_up':
      return { ...ride, state: 'picked_up' };
    case 'drop_off':
      return { ...ride, state: 'completed' };
    case 'no_show':
      return { ...ride, state: 'no_show' };
    case 'decline':
      return { ...ride, state: 'confirmed' };
    default:
      throw new Error(`Unknown driver action kind ${kind}`);
  }
}

/** Merges consecutive drop-offs at one location. Pickups stay apart: one can be a no-show. */
function groupStops(stops, rides) {
  const groups = [];
  for (const { ride_id: rideId, ...stop } of stops) {
    const ride = rides.find(({ id }) => id === rideId);
    if (!ride) continue;
    const previous = groups.at(-1);
    const isSameDropoff =
      stop.kind === 'dropoff' &&
      previous?.kind === 'dropoff' &&
      previous.lat === stop.lat &&
      previous.lng === stop.lng;
    if (isSameDropoff) previous.rides.push(ride);
    else groups.push({ ...stop, number: groups.length + 1, rides: [ride] });
  }
  return groups;
}

function getPhase(rides) {
  if (rides.some(({ state }) => STARTED_STATES.includes(state))) return 'started';
  return rides.every((ride) => ride.accepted_at) ? 'accepted' : 'offered';
}

function applyActionsToTrip(trip, actions) {
  const tripActions = actions.filter(({ rideId }) => trip.rides.some(({ id }) => id === rideId));
  const rides = trip.rides
    .map((ride) =>
      tripActions
        .filter(({ rideId, kind }) => rideId === ride.id || kind === 'decline')
        .reduce(applyAction, ride),
    )
    .filter(({ state }) => ACTIVE_STATES.includes(state));
  const stops = groupStops(trip.stops, rides).filter(
    (stop) => stop.kind === 'dropoff' || stop.rides[0].state !== 'picked_up',
  );
  return { ...trip, rides, stops, phase: getPhase(rides) };
}

/**
 * Returns the open trips, the started one first. Each has a `phase` (offered, accepted or started)
 * and its remaining `stops`, which hold their `rides` and their `number` within the trip.
 */
export function listOpenTrips(trips, actions) {
  const openTrips = trips
    .map((trip) => applyActionsToTrip(trip, actions))
    .filter(({ rides }) => rides.length > 0);
  return [
    ...openTrips.filter(({ phase }) => phase === 'started'),
    ...openTrips.filter(({ phase }) => phase !== 'started'),
  ];
}

/** Returns the rides of the first of `stops`, and of the next pickups at the same location. */
export function listArrivalRides(stops) {
  const endIndex = stops.findIndex(
    (stop) => stop.kind !== 'pickup' || !isSamePoint(stop, stops[0]),
  );
  return stops.slice(0, endIndex).flatMap(({ rides }) => rides);
}

export function calculateNoShowTime(ride) {
  const waitStartMs = Math.max(Date.parse(ride.arrived_at), Date.parse(ride.scheduled_at));
  return new Date(waitStartMs + NO_SHOW_WAIT_MS);
}
