import { randomUUID } from 'node:crypto';

// On the main road, 1.5 km up the valley from Chantemerle.
export const MOULIN_BARON = { lat: 44.941, lng: 6.57 };

export async function performActions(driver, rideId, ...kinds) {
  for (const kind of kinds) {
    await driver.post(`/driver/rides/${rideId}/actions`, { id: randomUUID(), kind });
  }
}

/** Reports the driver's vehicle at `point`, as recorded `ageS` seconds ago. */
export async function postPosition(server, driver, { point = MOULIN_BARON, ageS = 0 } = {}) {
  const { vehicle } = await driver.get('/driver/trips');
  const { now } = await server.get('/dev/clock');
  const recordedAt = new Date(Date.parse(now) - ageS * 1000);
  await driver.post(`/vehicles/${vehicle.id}/position`, { ...point, recorded_at: recordedAt });
}
