export function createMoneyAdapters() {
  return {};
}
