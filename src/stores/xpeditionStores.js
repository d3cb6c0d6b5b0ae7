export function createXpeditionStores() {
  return {};
}
