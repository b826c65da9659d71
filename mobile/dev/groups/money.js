export function createMoneyFakes() {
  return {};
}

export function MoneyDebugSection() {
  return null;
}
