export function createLockStores() {
  return {};
}
