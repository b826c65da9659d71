export function createFamilyPreviewAdapters() {
  return {};
}
