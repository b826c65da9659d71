export function createRideAdapters() {
  return {};
}
