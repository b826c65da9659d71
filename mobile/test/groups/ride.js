export function createRideAdapters() {
  return {};
}

export function createRideState() {
  return {};
}

export const rideRoutes = {};
