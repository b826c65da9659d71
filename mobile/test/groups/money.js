export function createMoneyAdapters() {
  return {};
}

export function createMoneyState() {
  return {};
}

export const moneyRoutes = {};
