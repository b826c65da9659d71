export function createMoneyPreviewAdapters() {
  return {};
}
