export function createFamilyAdapters() {
  return {};
}

export function createFamilyState() {
  return {};
}

export const familyRoutes = {};
