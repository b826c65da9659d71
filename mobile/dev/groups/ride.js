export function createRideFakes() {
  return {};
}

export function RideDebugSection() {
  return null;
}
