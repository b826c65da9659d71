export function createFamilyAdapters() {
  return {};
}
