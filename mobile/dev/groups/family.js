export function createFamilyFakes() {
  return {};
}

export function FamilyDebugSection() {
  return null;
}
