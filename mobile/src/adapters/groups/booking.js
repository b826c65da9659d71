export function createBookingAdapters() {
  return {};
}
