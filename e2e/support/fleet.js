import { randomUUID } from 'node:crypto';

/**
 * Adds a van that is always in service, based at Briançon station, and its driver. Returns the
 * vehicle with `driver`, who is signed in. Other `fields` are those of `POST /operator/vehicles`.
 */
export async function createVehicle(server, { driverName = 'Julien Blanc', ...fields } = {}) {
  const operator = await server.signIn({ role: 'operator', name: 'Paul Martin' });
  const number = (await operator.get('/operator/vehicles')).length + 1;
  const email = `driver-${randomUUID().slice(0, 8)}@example.com`;
  await operator.post('/operator/drivers', { email, name: driverName, phone: '06 39 98 40 10' });
  const driver = await server.signIn({ email });
  const vehicle = await operator.post('/operator/vehicles', {
    name: `Van ${number}`,
    description: 'Grey van',
    plate: `GH-${204 + number}-RT`,
    seats: 8,
    ski_capacity: 8,
    driver_id: driver.id,
    ...fields,
  });
  return { ...vehicle, driver };
}

/** Assigns the trip of a confirmed `ride` to its suggested vehicle. Returns the trip. */
export async function assignRide(server, ride) {
  const operator = await server.signIn({ role: 'operator', name: 'Paul Martin' });
  const board = await operator.get('/operator/dispatch');
  const trip = board.trips_to_assign.find(({ rides }) => rides.some(({ id }) => id === ride.id));
  await operator.post(`/operator/trips/${trip.id}/assign`, {
    vehicle_id: trip.suggestion.vehicle_id,
  });
  return trip;
}

/** Moves the first trip of `driver` to a new vehicle. */
export async function reassignTrip(server, driver) {
  const [trip] = (await driver.get('/driver/trips')).trips;
  const vehicle = await createVehicle(server, { driverName: 'Inès Roche' });
  const operator = await server.signIn({ role: 'operator', name: 'Paul Martin' });
  await operator.post(`/operator/trips/${trip.id}/assign`, {
    vehicle_id: vehicle.id,
    is_reassignment: true,
  });
}
