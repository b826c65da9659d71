import { AxiosError } from 'axios';
import { VEHICLE } from '../fixtures/driver';

const CHANGES_BY_ACTION = {
  accept: (time) => ({ accepted_at: time }),
  decline: () => ({ state: 'confirmed' }),
  start: () => ({ state: 'en_route' }),
  arrive: (time) => ({ arrived_at: time }),
  pick_up: () => ({ state: 'picked_up' }),
  drop_off: () => ({ state: 'completed' }),
  no_show: () => ({ state: 'no_show' }),
};

function checkCoverage(state) {
  if (!state.hasCoverage) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

export function createState() {
  return {
    trips: [],
    endedDriverRides: [],
    // While false, the driver's routes fail as they do without coverage.
    hasCoverage: true,
    receivedActions: [],
    receivedPositions: [],
  };
}

export const routes = {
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
