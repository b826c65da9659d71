export function DriverEffects() {
  return null;
}
