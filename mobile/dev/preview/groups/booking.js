export function createBookingPreviewAdapters() {
  return {};
}
