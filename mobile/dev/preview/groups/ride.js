export function createRidePreviewAdapters() {
  return {};
}
